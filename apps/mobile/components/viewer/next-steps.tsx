import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import type { Asset, AssetKind } from '#contract';

import { Pill } from '@/components/ui/pills';
import { space } from '@/theme';
import { projectPath, type ProjectPage } from '@/utils/navigation';

interface Step {
  label: string;
  icon: LucideIcon;
  page: ProjectPage;
  from: AssetKind[];
}

const steps: Step[] = [
  { label: 'Edit card', icon: Pencil, page: 'ad', from: ['adCard'] },
  { label: 'Write copy', icon: PenLine, page: 'copy', from: ['source', 'image'] },
  { label: 'Ad card', icon: Megaphone, page: 'ad', from: ['source', 'image'] },
  { label: 'Film', icon: Clapperboard, page: 'pro-video', from: ['source', 'image', 'adCard'] },
];

/** The tools that can start from this picture. */
export function NextSteps({ asset }: { asset: Asset }) {
  return (
    <View style={styles.pills}>
      {steps
        .filter(({ from }) => from.includes(asset.kind))
        .map(({ label, icon, page }) => (
          <Pill
            key={label}
            label={label}
            icon={icon}
            style={styles.pill}
            onPress={() => router.push(projectPath(asset.projectId, page, asset.id))}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.md },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
});
