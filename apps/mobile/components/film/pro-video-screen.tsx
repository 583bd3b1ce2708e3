import { useState } from 'react';

import {
  aspectRatios,
  costs,
  FILM_SECONDS,
  motionStyles,
  proVideoParamsSchema,
  type MotionStyle,
} from '#contract';
import {
  likeliestPicture,
  ProjectPictures,
  useProjectPictures,
} from '@/components/assets/project-pictures';
import { CostFooter } from '@/components/layout/cost-footer';
import { ProjectGate, type ToolProps } from '@/components/layout/project-gate';
import { Screen } from '@/components/layout/screen';
import { PillGroup } from '@/components/ui/pills';
import { Section } from '@/components/ui/section';
import { useStartJob } from '@/hooks/use-jobs';

import { useNoFilms } from './use-no-films';

const header = { title: 'Pro', script: 'video' };

const motions: Record<MotionStyle, { label: string; note: string }> = {
  pushIn: { label: 'Push in', note: 'The camera moves slowly towards the product.' },
  slide: { label: 'Slide', note: 'The camera glides sideways past the product.' },
  reveal: { label: 'Reveal', note: 'The camera starts close and draws back.' },
};
const motionOptions = motionStyles.map((value) => ({ value, label: motions[value].label }));
const ratioOptions = aspectRatios.map((value) => ({ value, label: value }));

export function ProVideoScreen() {
  return <ProjectGate {...header}>{(tool) => <ProVideoTool {...tool} />}</ProjectGate>;
}

function ProVideoTool({ project, assetId }: ToolProps) {
  const pictures = useProjectPictures(project, { including: assetId });
  const [tapped, setTapped] = useState(assetId);
  const [params, setParams] = useState(proVideoParamsSchema.parse({}));
  const start = useStartJob();
  const noFilms = useNoFilms();
  const picture = pictures.assets.find(({ id }) => id === tapped) ?? likeliestPicture(project);
  const inputAssetIds = [picture.id];
  const cost = costs.proVideo;

  const footer = (
    <CostFooter
      cost={cost}
      disabled={Boolean(noFilms)}
      busy={start.isPending}
      error={noFilms ?? start.failure}
      onPress={() =>
        start.mutate({ tool: 'proVideo', projectId: project.id, inputAssetIds, params, cost })
      }
    />
  );
  return (
    <Screen {...header} footer={footer}>
      <Section title="Motion" hint={motions[params.motion].note}>
        <PillGroup
          fill
          label="Motion"
          options={motionOptions}
          value={params.motion}
          onChange={(motion) => setParams({ ...params, motion })}
        />
      </Section>
      <Section title="Shape" hint={`${FILM_SECONDS} seconds at 1080p. Reels and TikTok take 9:16.`}>
        <PillGroup
          fill
          label="Shape"
          options={ratioOptions}
          value={params.aspectRatio}
          onChange={(aspectRatio) => setParams({ ...params, aspectRatio })}
        />
      </Section>
      <Section title="Picture" hint="Studio and Campaign pictures move with real depth.">
        <ProjectPictures
          {...pictures}
          max={1}
          selectedIds={inputAssetIds}
          onChange={([id]) => setTapped(id)}
        />
      </Section>
    </Screen>
  );
}
