import type { Embedding } from '#models';

import {
  maskAbove,
  meanOf,
  planeOf,
  scaleBox,
  wholeOf,
  type Box,
  type Plane,
} from '../../pixels/plane';
import { withoutSpecks } from '../../pixels/regions';
import { resample } from '../../pixels/resample';
import type { Raster, StoredPhoto } from '../../types';
import { findProduct } from '../finding/find';
import { CUTOUT_SIDE, noProduct } from '../finish';
import { boundsInPhoto, enclosing, frameAround, viewOf } from '../frames';
import { embed, gridOf, readPart } from '../view';
import { clearestObject } from './clearest';
import { fillingObject } from './filling';
import { firmUp } from './firm-up';
import { withoutHanger } from './hanger';
import { withLegs } from './legs';
import { carried, joined, SURE, type Outlines } from './logits';
import { withMargin } from './margin';
import { withoutBlurredPieces } from './out-of-focus';
import { mayBeAPart } from './part';
import { withoutProps } from './props';
import { betterFrame, retrace } from './retrace';
import { withStrands } from './strands';
import { withoutStrays } from './strays';
import { withoutStubs } from './stubs';
import { trace } from './trace';
import { followsAnEdge, judge } from './verdict';
import { wholeObject } from './whole';

const OVERVIEW_SIDE = 1024;
const POSSIBLE = 0.4;
const BELIEVED = 0.6;
const SPECK_SHARE = 0.06;
/** A frame that would grow by less than this loses only some of its margin by staying. */
const SAME_FRAME = 1.05;
/** An outline that covers more of the photo than this is the photo's own edge. */
const MOST_OF_THE_PHOTO = 0.9;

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

/** Traces the object that an outline is only a part of, if there is one. */
async function traceWhole(
  photo: StoredPhoto,
  overview: Raster,
  first: Look,
  { part, isUnclear }: { part: Plane; isUnclear: boolean },
) {
  const whole = wholeOf(photo);
  const glance = await embed(overview, 'glance');
  const inPhoto = maskAbove(carried(part, gridOf(glance), viewOf(whole, first.frame, part)), 0);
  const object =
    (await wholeObject(glance, inPhoto)) ??
    (isUnclear ? await fillingObject(glance, inPhoto) : null);
  const bounds = object && boundsInPhoto(object, whole);
  if (!bounds) return null;

  const frame = enclosing([first.frame, frameAround(bounds, photo)]);
  const growth = (frame.width * frame.height) / (first.frame.width * first.frame.height);
  const look = growth < SAME_FRAME ? first : await lookAt(photo, frame);
  const traced = await retrace(look.embedding, object, scaleBox(look.frame, photo, object));
  const earlier = carried(part, traced, viewOf(look.frame, first.frame, part));
  const logits = await withoutHanger(look.embedding, joined(traced, earlier), look.frame);
  if (!(await followsAnEdge(look.sharper, logits))) return null;
  // The ground was asked for with points that lay on the rest of this object.
  return { ...look, logits, ground: planeOf(logits, () => -SURE), doubtful: true };
}

const overviewOf = (photo: StoredPhoto) =>
  readPart(photo.jpeg, photo, wholeOf(photo), OVERVIEW_SIDE);

async function search(photo: StoredPhoto, overview: Raster): Promise<Located | null> {
  const whole = wholeOf(photo);
  const finding = await findProduct(overview);
  const rough = boundsInPhoto(
    withoutSpecks(maskAbove(finding.chance, POSSIBLE), SPECK_SHARE),
    whole,
  );
  if (!rough) return null;

  const first = await lookAt(photo, frameAround(rough, photo));
  const view = scaleBox(first.frame, photo, finding.chance);
  const tracing = await trace(first.embedding, finding, view);
  if (!tracing) return null;

  const { embedding, sharper } = first;
  const { belief, ground, prominence } = tracing;
  const scene = { finding, view };
  const subject = await withoutProps(embedding, tracing, scene);
  const firm = withStrands(await firmUp(embedding, subject, tracing), ground);
  const alone = await withoutBlurredPieces(embedding, sharper, firm);
  const verdict = await judge(sharper, tracing, alone, finding);
  if (verdict === 'disputed') {
    // With no outline to go on, the finder's belief stands in for one.
    const believed = planeOf(belief, (at) => SURE * (belief.data[at] - BELIEVED));
    return traceWhole(photo, overview, first, { part: believed, isUnclear: true });
  }
  const isUnclear = verdict === 'vague';
  if (isUnclear || (await mayBeAPart(embedding, maskAbove(alone, 0), scene))) {
    const object = await traceWhole(photo, overview, first, { part: alone, isUnclear });
    if (object) return object;
  }

  const doubtful = verdict !== 'sound';
  const clear = isUnclear ? await clearestObject(embedding, alone, prominence, scene) : alone;
  const standing = await withLegs(embedding, clear, ground);
  const logits = await withoutHanger(embedding, standing, first.frame);

  const frame = betterFrame(logits, first.frame, photo);
  if (!frame) return { ...first, logits, ground, doubtful };
  const second = await lookAt(photo, frame);
  const shift = viewOf(frame, first.frame, logits);
  const closer = await retrace(second.embedding, logits, shift);
  return { ...second, logits: closer, ground: resample(ground, closer, shift), doubtful };
}

/** In a photo cropped tight, the product's rim is taken for the ground, so more ground is added. */
async function searchWithMargin(photo: StoredPhoto, overview: Raster): Promise<Located | null> {
  const wider = await withMargin(overview);
  const found = wider && (await search(wider.photo, await overviewOf(wider.photo)));
  if (!found) return null;

  const look = await lookAt(photo, wholeOf(photo));
  const shift = viewOf(wider.inner, found.frame, found.logits);
  const logits = await retrace(look.embedding, found.logits, shift);
  if (meanOf(maskAbove(logits, 0)) > MOST_OF_THE_PHOTO) return null;
  return { ...found, ...look, logits, ground: resample(found.ground, logits, shift) };
}

/** Finds the product and traces its coarse outline, or refuses a photo that has none. */
export async function locate(photo: StoredPhoto): Promise<Located> {
  const overview = await overviewOf(photo);
  const located = (await searchWithMargin(photo, overview)) ?? (await search(photo, overview));
  if (!located) throw noProduct();
  const logits = await withoutStubs(located.embedding, withoutStrays(located.logits));
  return { ...located, logits };
}
