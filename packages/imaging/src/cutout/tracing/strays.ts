import { maskAbove, planeOf, type Plane } from '../../pixels/plane';
import { distanceTo, regionMask, regionsOf, withoutSpecks } from '../../pixels/regions';
import { UNSURE } from './logits';
import { isThin } from './strands';

/** As a share of the largest piece's area. */
const SPECK_SHARE = 0.005;
const FAR_CELLS = 8;

/** Leaves out the specks that lie far from every real piece. Those of a chain may be its own links. */
export function withoutStrays(logits: Plane): Plane {
  const mask = maskAbove(logits, 0);
  const pieces = regionsOf(mask);
  if (pieces.length < 2 || isThin(mask)) return logits;

  const away = distanceTo(withoutSpecks(mask, SPECK_SHARE), 1).data;
  const strays = pieces.filter(({ pixels }) => pixels.every((at) => away[at] > FAR_CELLS));
  const goes = regionMask(logits, ...strays).data;
  return planeOf(logits, (at) => (goes[at] ? -UNSURE : logits.data[at]));
}
