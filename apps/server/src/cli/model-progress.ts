import { Presets, SingleBar } from 'cli-progress';

import { fetchModels, type PinnedModel } from '#models';

const megabytes = (bytes: number): number => Math.round(bytes / 1e6);

/** Fetches every model, unless some are named. */
export async function fetchModelsWithProgress(models?: PinnedModel[]): Promise<void> {
  const format = 'Fetching models {bar} {value}/{total} MB  {repo}';
  const bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 5000 }, Presets.rect);
  try {
    await fetchModels(({ repo, doneBytes, totalBytes }) => {
      if (!bar.isActive) bar.start(megabytes(totalBytes), 0, { repo });
      bar.update(megabytes(doneBytes), { repo });
    }, models);
  } finally {
    bar.stop();
  }
}
