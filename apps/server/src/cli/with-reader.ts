import type { LargerModel } from '#copywriter';
import { cutOut, takeIn, type Cutout } from '#imaging';
import { manifest } from '#models';

import { startEngine, type Engine } from '../engine/engine';
import { fetchModelsWithProgress } from './model-progress';

type Recognise = (
  bytes: Buffer,
) => Promise<{ cutout: Cutout } & Awaited<ReturnType<Engine['reader']['recognise']>>>;

/** The reader has a process of its own, so it loads and reads while a photo is cut out here. */
export async function withReader(
  largerModel: LargerModel | undefined,
  work: (recognise: Recognise) => Promise<void>,
): Promise<void> {
  await fetchModelsWithProgress([manifest.match]);
  const engine = startEngine({ largerModel: largerModel !== undefined });
  // A failure is met again, and reported, by the first photo.
  if (!largerModel) engine.reader.warmUp().catch(() => {});
  try {
    await work(async (bytes) => {
      const { cutout, closeUp } = await cutOut(await takeIn(bytes));
      return { cutout, ...(await engine.reader.recognise(cutout, closeUp, largerModel)) };
    });
  } finally {
    engine.close();
  }
}
