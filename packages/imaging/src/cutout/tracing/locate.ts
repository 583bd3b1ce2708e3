import type { Embedding } from '#models';

import { maskAbove, scaleBox, wholeOf, type Box } from '../../pixels/plane';
import { withoutSpecks } from '../../pixels/regions';
import { resample } from '../../pixels/resample';
import type { Raster, StoredPhoto } from '../../types';
import { findProduct } from '../finding/find';
import { CUTOUT_SIDE, noProduct } from '../finish';
import { boundsInPhoto, frameAround, viewOf } from '../frames';
import { embed, readPart } from '../view';
import { firmUp } from './firm-up';
import { withoutHanger } from './hanger';
import type { Outlines } from './logits';
import { withoutProps } from './props';
import { betterFrame, retrace } from './retrace';
import { trace } from './trace';
import { judge } from './verdict';

const OVERVIEW_SIDE = 1024;
const POSSIBLE = 0.4;
const SPECK_SHARE = 0.06;

/** A part of the photo, at the cut-out's size and as the outliner sees it. */
interface Look {
  frame: Box;
  sharper: Raster;
  embedding: Embedding;
}

export interface Located extends Look, Outlines {
  doubtful: boolean;
}

async function lookAt(photo: StoredPhoto, frame: Box): Promise<Look> {
  const sharper = await readPart(photo.jpeg, photo, frame, CUTOUT_SIDE);
  return { frame, sharper, embedding: await embed(sharper) };
}

/** Finds the product and traces its coarse outline, or refuses a photo that has none. */
export async function locate(photo: StoredPhoto): Promise<Located> {
  const whole = wholeOf(photo);
  const finding = await findProduct(await readPart(photo.jpeg, photo, whole, OVERVIEW_SIDE));
  const rough = boundsInPhoto(
    withoutSpecks(maskAbove(finding.chance, POSSIBLE), SPECK_SHARE),
    whole,
  );
  if (!rough) throw noProduct();

  const first = await lookAt(photo, frameAround(rough, photo));
  const view = scaleBox(first.frame, photo, finding.chance);
  const tracing = await trace(first.embedding, finding, view);
  if (!tracing) throw noProduct();

  const subject = await withoutProps(first.embedding, tracing, { finding, view });
  const alone = await firmUp(first.embedding, subject, tracing);
  const verdict = await judge(first.sharper, tracing, alone, finding);
  if (verdict === 'nothing') throw noProduct();
  const doubtful = verdict === 'doubtful';
  const logits = await withoutHanger(first.embedding, alone, first.frame);

  const frame = betterFrame(logits, first.frame, photo);
  if (!frame) return { ...first, logits, ground: tracing.ground, doubtful };
  const second = await lookAt(photo, frame);
  const shift = viewOf(frame, first.frame, logits);
  const closer = await retrace(second.embedding, logits, shift);
  return { ...second, logits: closer, ground: resample(tracing.ground, closer, shift), doubtful };
}
