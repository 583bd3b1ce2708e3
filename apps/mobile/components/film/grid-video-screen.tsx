import { router } from 'expo-router';
import { useState } from 'react';

import { costs, FILM_SECONDS, GRID_FRAMES } from '#contract';
import { ProjectPictures, useProjectPictures } from '@/components/assets/project-pictures';
import { CostFooter } from '@/components/layout/cost-footer';
import { ProjectGate, type ToolProps } from '@/components/layout/project-gate';
import { Screen } from '@/components/layout/screen';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useStartJob } from '@/hooks/use-jobs';
import { projectPath } from '@/utils/navigation';
import { counted } from '@/utils/words';

import { useNoFilms } from './use-no-films';

const header = { title: 'Grid', script: 'video' };

export function GridVideoScreen() {
  return <ProjectGate {...header}>{(tool) => <GridVideoTool {...tool} />}</ProjectGate>;
}

function GridVideoTool({ project }: ToolProps) {
  const pictures = useProjectPictures(project);
  const [tapped, setTapped] = useState<string[]>([]);
  const start = useStartJob();
  const noFilms = useNoFilms();
  const chosen = tapped.filter((id) => pictures.assets.some((asset) => asset.id === id));
  const lacking = pictures.older.hasNextPage ? 0 : GRID_FRAMES - pictures.assets.length;

  const footer = (
    <CostFooter
      cost={costs.grid}
      note={`${chosen.length} of ${GRID_FRAMES} chosen`}
      disabled={chosen.length !== GRID_FRAMES || Boolean(noFilms)}
      busy={start.isPending}
      error={noFilms ?? start.failure}
      onPress={() =>
        start.mutate({
          tool: 'grid',
          projectId: project.id,
          inputAssetIds: chosen,
          cost: costs.grid,
        })
      }
    />
  );
  return (
    <Screen {...header} footer={footer}>
      {lacking > 0 && (
        <Notice
          message={`This project needs ${counted(lacking, 'more picture')} for a grid video.`}
          action={{
            label: 'Open Studio',
            onPress: () => router.push(projectPath(project.id, 'studio')),
          }}
        />
      )}
      <Section
        title="Pictures"
        hint={`Tap ${GRID_FRAMES} in the order they should play. They become one ${FILM_SECONDS}-second vertical film.`}
      >
        <ProjectPictures
          {...pictures}
          numbered
          max={GRID_FRAMES}
          selectedIds={chosen}
          onChange={setTapped}
        />
      </Section>
    </Screen>
  );
}
