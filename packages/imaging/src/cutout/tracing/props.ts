import type { Embedding } from '#models';

import {
  boundsOf,
  maskAbove,
  maskOf,
  planeOf,
  sumOf,
  type Mask,
  type Plane,
} from '../../pixels/plane';
import {
  distanceTo,
  meanOver,
  paint,
  regionMask,
  regionsOf,
  withoutSpecks,
  type Region,
} from '../../pixels/regions';
import { boxBlur } from '../../pixels/resample';
import { assemble } from './assemble';
import { readingsOf, SURE } from './logits';
import { affinityTo } from './part';
import { boxPrompt, spreadPrompt } from './prompts';
import { cellsOf, likenessOf, patchesUnder, type Scene } from './scene';
import type { Tracing } from './trace';

/** The outliner is asked for the main object only when this share of the outline is dull. */
const MIN_DULL_SHARE = 0.1;
const DULL = 0.72;
const DULL_BELIEF = 0.3;
const MIN_MAIN_SHARE = 0.15;
const GOOD_QUALITY = 0.8;
/** Cells this near to the main object are its own edge. */
const EDGE_CELLS = 1.5;
/** A part is a prop when its prominence, as a share of the main object's, is below its limit. */
const LIMITS = { attached: 0.62, apart: 0.66, copyBehind: 0.75, leavingThePhoto: 0.78 };
/** A part that shares more edge than this with the main object, in its own widths, belongs to it. */
const MAX_CONTACT = 1.5;
const ALIKE = 0.7;
const UNLIKE = 0.5;
const TWIN = 0.85;
/** Shares of the main object: a petal beside it, and a crumb. */
const SMALL_SHARE = 0.2;
const TINY_SHARE = 0.06;
const OWN_PART_LOGIT = -2;
const SPECK_CELLS = 6;
/** Straps, cords and chains are nowhere thicker than this many cells, and are never props. */
const THIN_CELLS = 3.5;

/** The most prominent object alone, or null if the outline has no duller part to tell it from. */
async function mainObject(embedding: Embedding, traced: Mask, prominence: Plane) {
  const share = boxBlur(traced, 3).data;
  const blurred = boxBlur(
    planeOf(traced, (at) => traced.data[at] * prominence.data[at]),
    3,
  ).data;
  const core = maskOf(traced, (at) => traced.data[at] > 0 && blurred[at] > DULL * share[at]);
  const area = sumOf(traced);
  const bounds = boundsOf(withoutSpecks(core, 0.3));
  if (!bounds || sumOf(core) > (1 - MIN_DULL_SHARE) * area) return null;

  const points = [...boxPrompt(bounds, core), ...spreadPrompt(core, 4, 'inside')];
  const readings = (await readingsOf(embedding, points)).filter(
    ({ quality }) => quality > GOOD_QUALITY,
  );
  if (readings.length === 0) return null;
  const belief = planeOf(core, (at) => core.data[at] || traced.data[at] * DULL_BELIEF);
  const main = withoutSpecks(maskAbove(assemble(readings, belief, area), 0), SMALL_SHARE);
  return sumOf(main) > MIN_MAIN_SHARE * area ? main : null;
}

/** Leaves out the things beside, behind or under the product that are clearly not the subject. */
export async function withoutProps(
  embedding: Embedding,
  tracing: Tracing,
  scene: Scene,
): Promise<Plane> {
  const { logits, prominence } = tracing;
  const traced = maskAbove(logits, 0);
  const [largest] = regionsOf(traced);
  if (!largest) return logits;
  const main = (await mainObject(embedding, traced, prominence)) ?? regionMask(traced, largest);

  const away = distanceTo(main, 1).data;
  const thickness = distanceTo(traced, 0).data;
  const own = cellsOf(main);
  const ownPatches = patchesUnder(own, main, scene);
  const columns = scene.finding.chance.width;

  const isProp = (part: Region) => {
    const { pixels } = part;
    const contact =
      pixels.filter((at) => away[at] < EDGE_CELLS + 1).length / Math.sqrt(pixels.length);
    const patches = patchesUnder(part, main, scene);
    const likeness = likenessOf(patches, ownPatches, scene.finding);
    const standing = meanOver(prominence, part) / meanOver(prominence, own);
    const isTiny = pixels.length < TINY_SHARE * own.pixels.length;
    const isSmall = pixels.length < SMALL_SHARE * own.pixels.length;
    if (pixels.every((at) => thickness[at] < THIN_CELLS)) {
      return contact === 0 && (pixels.length < SPECK_CELLS || standing < LIMITS.apart / 2);
    }

    const onEdge = patches.filter((patch) => patch < columns || (patch + 1) % columns <= 1);
    if (onEdge.length > 2 && likeness < ALIKE) return standing < LIMITS.leavingThePhoto;
    if (contact > 0) return likeness < ALIKE && standing < LIMITS.attached && contact < MAX_CONTACT;
    if (isSmall && likeness < (isTiny ? TWIN : UNLIKE)) return true;
    return standing < (likeness > ALIKE ? LIMITS.copyBehind : LIMITS.apart);
  };

  const rest = maskOf(traced, (at) => traced.data[at] > 0 && away[at] > EDGE_CELLS);
  const suspects = regionsOf(rest).filter(isProp);
  if (suspects.length === 0) return logits;

  // A plain base or headband is as dull as a prop, but the outliner knows that it belongs.
  const touches = ({ pixels }: Region) => pixels.some((at) => away[at] < EDGE_CELLS + 1);
  const affinity = suspects.some(touches) && (await affinityTo(embedding, main))[0];
  const props = maskOf(traced, () => false);
  for (const part of suspects) {
    const belongs = affinity && touches(part) && meanOver(affinity, part) > OWN_PART_LOGIT;
    if (!belongs) paint(props, part, 1);
  }
  const nearProp = distanceTo(props, 1).data;
  const isLeftOut = (at: number) =>
    props.data[at] > 0 ||
    (!main.data[at] &&
      nearProp[at] <= 2 * EDGE_CELLS &&
      (!traced.data[at] || away[at] <= EDGE_CELLS));
  return planeOf(logits, (at) =>
    isLeftOut(at) ? Math.min(logits.data[at], -SURE / 2) : logits.data[at],
  );
}
