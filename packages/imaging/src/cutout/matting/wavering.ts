import { maskAbove, maskOf, type Plane } from '../../pixels/plane';
import { distanceTo, regionMask, regionsOf, type Region } from '../../pixels/regions';
import { boxBlur } from '../../pixels/resample';
import { medianOver } from '../tracing/logits';

/** Shares of the product's usual logit, and of the logit round a dip. */
const DIP = { ofUsual: 0.6, ofRing: 0.55 };
const MIN_CELLS = 12;
const RING_CELLS = { from: 1, to: 4 };
/** The outliner wavers on a label or a spot too, but finds that no more like the ground than its ring. */
const MIN_LIKENESS_OVER_RING = 0.15;

/** The enclosed places that the outliner took in half-heartedly, and half takes for the ground. */
export function waveringHoles(firmness: Plane, groundLikeness: Plane): Region[] {
  const dips = regionsOf(maskAbove(boxBlur(firmness, 1), DIP.ofUsual), 0);
  return dips.filter((dip) => {
    if (dip.touchesEdge || dip.pixels.length < MIN_CELLS) return false;
    const inside = regionMask(firmness, dip);
    const away = distanceTo(inside, 1).data;
    const ring = maskOf(inside, (at) => away[at] > RING_CELLS.from && away[at] < RING_CELLS.to);
    const likeness = medianOver(groundLikeness, inside) - medianOver(groundLikeness, ring);
    return (
      likeness > MIN_LIKENESS_OVER_RING &&
      medianOver(firmness, inside) < DIP.ofRing * medianOver(firmness, ring)
    );
  });
}
