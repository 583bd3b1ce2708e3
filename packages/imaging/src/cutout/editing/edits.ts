import type { CutoutEdit } from '#contract';
import { clamp, Refusal, type Size } from '#contract/plain';

import {
  fitWithin,
  growBox,
  maskAbove,
  planeOf,
  scaleSize,
  sumOf,
  wholeOf,
  type Box,
  type Plane,
} from '../../pixels/plane';
import { openRaster } from '../../pixels/raster';
import { boxBlur, resample } from '../../pixels/resample';
import type { Cutout, Raster, StoredPhoto } from '../../types';
import { CUTOUT_SIDE, finish } from '../finish';
import { enclosing, frameAround } from '../frames';
import { lift } from '../matting/lift';
import { matte, MATTE_SIDE } from '../matting/matte';
import { hasOwnAlpha, liftOwn } from '../own-alpha';
import { SURE } from '../tracing/logits';
import { readPart, stretch } from '../view';
import { BRUSH, Canvas, reachOf, TAP, type Change } from './canvas';
import { Editor } from './editor';
import type { EditState } from './state';

/** About the pixels that one of the outliner's cells covers in a matte. */
const CELL = 4;

function painted(frame: Box, size: Size, state: EditState, changes: Change[]): Canvas {
  const canvas = new Canvas(frame, size, state);
  for (const change of changes) canvas.apply(change);
  return canvas;
}

/** A PNG of the whole photo, whose alpha is the cut-out after `edits`. */
export async function previewEdits(
  photo: StoredPhoto,
  editState: Buffer,
  edits: CutoutEdit[],
): Promise<Buffer> {
  const editor = await Editor.open(photo, editState);
  const { overview, state } = editor;
  const { alpha } = painted(wholeOf(photo), overview, state, await editor.changesFor(edits));
  const bytes = Buffer.alloc(alpha.data.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = Math.round(alpha.data[at] * 255);
  return openRaster(overview)
    .joinChannel(bytes, { raw: { width: alpha.width, height: alpha.height, channels: 1 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Taps leave coarse edges, which get the same matting as the rest. A brush is taken as drawn. */
function withFineEdges(picture: Raster, { alpha, touched }: Canvas): Plane {
  const tapped = maskAbove(touched, TAP / 2);
  if (sumOf(tapped) === 0) return alpha;

  const coarse = resample(boxBlur(alpha, 1), scaleSize(alpha, 1 / CELL));
  const logits = planeOf(coarse, (at) => (coarse.data[at] - 0.5) * SURE);
  const fine = matte(picture, { logits, ground: planeOf(logits, () => -SURE) }).alpha.data;
  const nearTap = boxBlur(tapped, 2 * CELL).data;
  const mixed = boxBlur(alpha, 2 * CELL).data;
  return planeOf(alpha, (at) => {
    const isOnEdge = mixed[at] > 1e-3 && mixed[at] < 1 - 1e-3;
    return isOnEdge && nearTap[at] > 1e-3 && touched.data[at] !== BRUSH ? fine[at] : alpha.data[at];
  });
}

/** A photo's own transparency stays as sharp as it came, less whatever the edits took away. */
function fade(pixels: Raster, before: Plane, after: Plane): Raster {
  // Blurred, so that the loss also covers the faint edge that only the full-size alpha has.
  const [was, is] = [before, after].map((alpha) => boxBlur(alpha, 2).data);
  const share = planeOf(after, (at) => (was[at] > 1e-4 ? clamp(1 - is[at] / was[at]) : 0));
  const lost = resample(share, pixels);
  lost.data.forEach(
    (share, at) => (pixels.data[at * 4 + 3] = Math.round(pixels.data[at * 4 + 3] * (1 - share))),
  );
  return pixels;
}

/** The cut-out after the whole list of `edits`, so that undoing is sending a shorter list. */
export async function applyEdits(
  photo: StoredPhoto,
  editState: Buffer,
  edits: CutoutEdit[],
): Promise<Cutout> {
  const editor = await Editor.open(photo, editState);
  const { state } = editor;
  const changes = await editor.changesFor(edits);
  const added = changes.flatMap((change) => (change.keep && reachOf(change)) || []);
  const frame = growBox(
    enclosing([state.frame, ...added.map((box) => frameAround(box, photo))]),
    0,
    photo,
  );

  const size = fitWithin(frame, MATTE_SIDE);
  const canvas = painted(frame, size, state, changes);
  if (sumOf(maskAbove(canvas.alpha, 0.5)) === 0) {
    throw new Refusal('no_product', 'Nothing of the product is left. Undo the last change.');
  }

  if (hasOwnAlpha(photo)) {
    const before = painted(frame, size, state, []).alpha;
    const pixels = fade(await liftOwn(photo, frame, CUTOUT_SIDE), before, canvas.alpha);
    return finish({ pixels, frame }, photo, false);
  }
  const sharper = await readPart(photo.jpeg, photo, frame, CUTOUT_SIDE);
  const picture = await stretch(sharper, size);
  const edited = { picture, alpha: withFineEdges(picture, canvas) };
  return finish({ pixels: lift(sharper, edited), frame, matte: edited }, photo, false);
}
