import { useState } from 'react';

import {
  campaignCost,
  campaignScenes,
  castFor,
  costs,
  FILM_SECONDS,
  MAX_CAMPAIGN_SEED,
  modelLooks,
  planFit,
  poseLimits,
  suggestScene,
  type CampaignParams,
  type ReadyProduct,
} from '#contract';
import { WithCutout } from '@/components/cutout/with-cutout';
import { useNoFilms } from '@/components/film/use-no-films';
import { CostFooter } from '@/components/layout/cost-footer';
import { Screen } from '@/components/layout/screen';
import { PlacementControls } from '@/components/studio/placement-controls';
import { Notice } from '@/components/ui/notice';
import { PillGroup } from '@/components/ui/pills';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { categoryOptions } from '@/constants/categories';
import { useBrand } from '@/hooks/use-brand';
import { useStartJob } from '@/hooks/use-jobs';
import { creditsText } from '@/utils/format';

import { FitPreview } from './fit-preview';

const header = { title: 'New', script: 'campaign' };

const USUAL_POSES = 3;
const poseOptions = Array.from({ length: poseLimits.max - poseLimits.min + 1 }, (_, step) => ({
  value: poseLimits.min + step,
  label: String(poseLimits.min + step),
}));

const optionsOf = <Id extends string>(choices: readonly { id: Id; name: string }[]) =>
  choices.map(({ id, name }) => ({ value: id, label: name }));

export function CampaignScreen() {
  return (
    <WithCutout {...header}>
      {(project, product) => <CampaignSetup projectId={project.id} product={product} />}
    </WithCutout>
  );
}

interface CampaignSetupProps {
  projectId: string;
  product: ReadyProduct;
}

function CampaignSetup({ projectId, product }: CampaignSetupProps) {
  const assetId = product.photoAssetId;
  const brand = useBrand().data;
  const noFilms = useNoFilms();
  const start = useStartJob();
  // Chosen here and sent with the job, so that the result is what the preview showed.
  const [choices, setChoices] = useState<CampaignParams & { seed: number }>(() => ({
    category: product.reading.category,
    poses: USUAL_POSES,
    film: false,
    seed: Math.floor(Math.random() * MAX_CAMPAIGN_SEED),
  }));
  const change = (changes: Partial<typeof choices>) =>
    setChoices((old) => ({ ...old, ...changes }));

  const params = {
    ...choices,
    ...castFor({ ...choices, scene: choices.scene ?? (brand && suggestScene(brand)) }),
  };
  const { category, look, scene, poses, film, placement } = params;
  const fit = planFit(category, product.reading.product, product.shape, product.stance);
  const cost = campaignCost(poses, film);

  return (
    <Screen
      {...header}
      pinned={
        <FitPreview
          assetId={assetId}
          product={product}
          params={params}
          onPlace={(placed) => change({ placement: placed })}
        />
      }
      footer={
        <CostFooter
          cost={cost}
          busy={start.isPending}
          error={start.failure}
          onPress={() =>
            start.mutate({ tool: 'campaign', projectId, inputAssetIds: [assetId], params, cost })
          }
        />
      }
    >
      <Section title="Category">
        <PillGroup
          label="Category"
          options={categoryOptions}
          value={category}
          onChange={(chosen) => change({ category: chosen, placement: undefined })}
        />
        <Notice
          tone={fit.mode === 'held' && category !== 'other' ? 'warning' : 'info'}
          message={fit.advice}
        />
      </Section>
      <Section title="Model" hint={modelLooks.find(({ id }) => id === look)?.note}>
        <PillGroup
          fill
          label="Model"
          options={optionsOf(modelLooks)}
          value={look}
          onChange={(chosen) => change({ look: chosen })}
        />
      </Section>
      <Section title="Scene" hint={campaignScenes.find(({ id }) => id === scene)?.note}>
        <PillGroup
          fill
          label="Scene"
          options={optionsOf(campaignScenes)}
          value={scene}
          onChange={(chosen) => change({ scene: chosen })}
        />
      </Section>
      <Section
        title="Poses"
        hint={`${creditsText(costs.campaignPose)} each, with the same model and scene.`}
      >
        <PillGroup
          label="Poses"
          options={poseOptions}
          value={poses}
          onChange={(chosen) => change({ poses: chosen })}
        />
      </Section>
      {noFilms ? (
        <Notice message={noFilms} />
      ) : (
        <SwitchRow
          label={`Add ${FILM_SECONDS}-s film`}
          hint={`Made from the first pose, for ${creditsText(costs.campaignFilm)}.`}
          value={film}
          onChange={(wanted) => change({ film: wanted })}
        />
      )}
      <PlacementControls
        canTurn
        placement={placement}
        onChange={(placed) => change({ placement: placed })}
      />
    </Screen>
  );
}
