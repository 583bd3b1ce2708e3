import { Presets, SingleBar } from 'cli-progress';

import { fetchModels } from '#models';

const megabytes = (bytes: number): number => Math.round(bytes / 1e6);

export async function fetchModelsWithProgress(): Promise<void> {
  const format = 'Fetching models {bar} {value}/{total} MB  {repo}';
  const bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 5000 }, Presets.rect);
  try {
    await fetchModels(({ repo, doneBytes, totalBytes }) => {
      if (!bar.isActive) bar.start(megabytes(totalBytes), 0, { repo });
      bar.update(megabytes(doneBytes), { repo });
    });
  } finally {
    bar.stop();
  }
}
