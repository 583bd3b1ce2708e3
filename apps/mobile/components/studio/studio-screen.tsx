import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  costs,
  findBackdrop,
  layoutStudio,
  moodFor,
  WHITE_BACKDROP,
  type Asset,
  type ProjectDetail,
  type ReadyProduct,
  type StudioLook,
} from '#contract';
import { DoubtNotice } from '@/components/cutout/doubt-notice';
import { WithCutout } from '@/components/cutout/with-cutout';
import { CostFooter } from '@/components/layout/cost-footer';
import { Screen } from '@/components/layout/screen';
import { IconButton } from '@/components/ui/icon-button';
import { PillGroup } from '@/components/ui/pills';
import { Section } from '@/components/ui/section';
import { useAccount } from '@/hooks/use-account';
import { useBrand } from '@/hooks/use-brand';
import { useStartJob } from '@/hooks/use-jobs';
import { space } from '@/theme';
import { projectPath } from '@/utils/navigation';

import { BackdropPicker } from './backdrop-picker';
import { LivePreview } from './live-preview';
import { carriedOver, describeLook, looksAlike, openingLook } from './look';
import { PlacementControls } from './placement-controls';
import { RatioPicker } from './ratio-picker';
import { ReferencePicker } from './reference-picker';

const angles = [
  { value: 'eyeLevel', label: 'Eye level' },
  { value: 'above', label: 'From above' },
  { value: 'flatLay', label: 'Flat lay' },
] as const;

const SOFT_WARNING = 'Few pixels: it may look soft at this size.';

const header = { title: 'Studio', script: 'setup' };

export function StudioScreen() {
  return (
    <WithCutout {...header}>
      {(project, product) => <StudioSetup project={project} product={product} />}
    </WithCutout>
  );
}

function StudioSetup({ project, product }: { project: ProjectDetail; product: ReadyProduct }) {
  const brand = useBrand().data;
  const lastLook = useAccount().data?.lastLook;
  const [chosen, setChosen] = useState<Partial<StudioLook>>();
  const [reference, setReference] = useState<Asset>();
  const start = useStartJob();

  const opening = openingLook(brand, product);
  const look = { ...opening, ...chosen };
  const choose = (change: Partial<StudioLook>) => setChosen((old) => ({ ...old, ...change }));
  const params = { ...look, referenceAssetId: reference?.id };
  const { shape, stance } = product;
  const layout = layoutStudio(shape, stance, look);
  const mood = moodFor({ brand, reference: reference?.mood, shape, stance });
  const offerLastLook =
    lastLook && !chosen?.backdrop && start.isIdle && !looksAlike(lastLook, opening);
  const shortcut = offerLastLook
    ? {
        label: `Last look: ${describeLook(lastLook)}`,
        icon: History,
        onPress: () => choose(carriedOver(lastLook)),
      }
    : undefined;

  const generate = () => {
    start.mutate({
      tool: 'studio',
      projectId: project.id,
      inputAssetIds: [project.sourceAssetId],
      params,
      cost: costs.studio,
    });
  };

  return (
    <Screen
      {...header}
      right={
        <IconButton
          icon={Scissors}
          label="Fix cut-out"
          onPress={() => router.push(projectPath(project.id, 'fix'))}
        />
      }
      pinned={
        <View style={styles.pinned}>
          <LivePreview
            product={product}
            params={params}
            layout={layout}
            mood={mood}
            onPlace={(placement) => choose({ placement })}
          />
          <RatioPicker
            value={look.aspectRatio}
            onChange={(aspectRatio) => choose({ aspectRatio })}
          />
        </View>
      }
      footer={
        <CostFooter
          cost={costs.studio}
          note={layout.tooFewPixels ? SOFT_WARNING : undefined}
          busy={start.isPending}
          error={start.failure}
          onPress={generate}
        />
      }
    >
      <DoubtNotice projectId={project.id} product={product} />
      <BackdropPicker
        product={product}
        choice={look}
        shortcut={shortcut}
        brandColours={brand?.colours ?? []}
        angle={look.angle}
        mood={mood}
        onChange={choose}
      />
      <Section title="Camera angle" hint="Change it if the product seems to float.">
        <PillGroup
          fill
          label="Camera angle"
          options={angles}
          value={layout.angle}
          onChange={(angle) => choose({ angle })}
        />
      </Section>
      <PlacementControls
        placement={look.placement}
        canTurn={layout.canTurn}
        onChange={(placement) => choose({ placement })}
      />
      <ReferencePicker
        project={project}
        reference={reference}
        onPureWhite={findBackdrop(look).id === WHITE_BACKDROP}
        onChange={setReference}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: {
    flexDirection: 'row',
    gap: space.md,
    paddingLeft: space.gutter,
    paddingRight: space.lg,
    paddingBottom: space.sm,
  },
});
