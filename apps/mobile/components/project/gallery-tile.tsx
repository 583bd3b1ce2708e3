import dayjs from 'dayjs';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { isSettled, type Asset, type Job } from '#contract';
import { AssetImage } from '@/components/assets/asset-image';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TravellingBorder } from '@/components/ui/travelling-border';
import { jobStateBadges, toolNames } from '@/constants/jobs';
import { colours, radii, space, type Tone } from '@/theme';
import { assetKindNames, describeAsset } from '@/utils/assets';
import { assetPath, jobPath } from '@/utils/navigation';

export const GALLERY_COLUMNS = 3;
export const TILE_GAP = space.sm;

/** Jobs with no picture to stand for them. A refund shows for a day, then only in the history. */
export function jobsWorthATile(jobs: Job[]): Job[] {
  const isRecent = (job: Job) => dayjs().diff(job.createdAt, 'day') < 1;
  return jobs.filter(
    (job) => job.state !== 'succeeded' && (!isSettled(job.state) || isRecent(job)),
  );
}

export function GalleryTile({ item }: { item: Asset | Job }) {
  return 'tool' in item ? <JobTile job={item} /> : <AssetTile asset={item} />;
}

function AssetTile({ asset }: { asset: Asset }) {
  const badge = asset.jobId
    ? jobStateBadges.succeeded
    : { label: asset.kind === 'source' ? 'Original' : assetKindNames[asset.kind] };
  return (
    <Tile name={describeAsset(asset)} badge={badge} path={assetPath(asset)}>
      <AssetImage asset={asset} style={StyleSheet.absoluteFill} />
      {asset.kind === 'video' && (
        <View style={styles.play}>
          <Play size={18} color={colours.title} fill={colours.title} />
        </View>
      )}
    </Tile>
  );
}

function JobTile({ job }: { job: Job }) {
  const working = !isSettled(job.state);
  const name = toolNames[job.tool];
  return (
    <Tile name={name} badge={jobStateBadges[job.state]} path={jobPath(job.id)} working={working}>
      {working ? <ActivityIndicator aria-hidden /> : <Undo2 size={24} color={colours.warning} />}
      <Text variant="caption" centred style={styles.jobName}>
        {name}
      </Text>
    </Tile>
  );
}

interface TileProps {
  name: string;
  badge: { label: string; tone?: Tone };
  path: string;
  working?: boolean;
  children: ReactNode;
}

function Tile({ name, badge, path, working = false, children }: TileProps) {
  return (
    <Touchable
      label={`${name}, ${badge.label}`}
      onPress={() => router.push(path)}
      style={styles.cell}
    >
      <TravellingBorder active={working} radius={radii.thumbnail}>
        <View style={styles.tile}>
          {children}
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        </View>
      </TravellingBorder>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: `${100 / GALLERY_COLUMNS}%`, padding: TILE_GAP / 2 },
  tile: { aspectRatio: 4 / 5, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  badge: { position: 'absolute', left: 6, right: 6, bottom: 6 },
  play: { padding: space.md, borderRadius: radii.pill, backgroundColor: colours.scrim },
  jobName: { marginBottom: space.lg },
});
