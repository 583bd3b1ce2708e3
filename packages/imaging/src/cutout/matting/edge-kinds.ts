import { maskOf, meanOf, planeOf, ramp, type Mask, type Plane } from '../../pixels/plane';
import { signedDepth } from '../../pixels/regions';
import { boxBlur } from '../../pixels/resample';

/** Cells that smoothing would move, for each cell along the outline: a clean edge, and leaves. */
const LEAFY = { from: 0.125, to: 0.175 };
/** The outliner smooths over very fine leaves, so a green edge counts as this much rougher. */
const GREEN_GAIN = 0.6;
/** The outliner's firmness just inside the outline: at a hard edge, and in a fringe of hair. */
const FURRY = { from: 0.54, to: 0.38 };
const JUST_INSIDE = { from: 1.5, to: 3 };
/** Chains and straps have rough outlines too, but cover little of the space around them. */
const BULKY = { from: 0.15, to: 0.3 };
/** Radii, in cells, of the neighbourhoods over which these are measured. */
const REACH = { edge: 14, bulk: 12 };
/** Fur or leaves along less of the outline than this are taken for a buckle or a doubt. */
const COMMON = { from: 0.12, to: 0.3 };
/** The outliner wavers on plastic and glass too, but hair has fine detail wherever it does. */
const TEXTURED = { from: 4.5, to: 7 };
const AMPLE_STEP = 10;
/** Far from any edge, the whole outline's mean stands in, with this weight. */
const MEAN_WEIGHT = 0.4;

/** From 0 to 1: how much the outline nearby is like that of fur, and of leaves. */
export interface EdgeKinds {
  furry: Plane;
  leafy: Plane;
}

/** The sum of `values` around each cell, over the number of `counted` cells there. */
function localMean(values: Plane | Mask, counted: Mask): Float32Array {
  const [sums, counts] = [values, counted].map((cells) => {
    const usual = MEAN_WEIGHT * meanOf(cells) + 1e-6;
    return boxBlur(boxBlur(cells, REACH.edge), REACH.edge).data.map((value) => value + usual);
  });
  return sums.map((sum, at) => sum / counts[at]);
}

export function edgeKinds(mask: Mask, firmness: Plane, steps: Plane, greenery: Plane): EdgeKinds {
  const depth = signedDepth(mask);
  const smoothed = boxBlur(boxBlur(mask, 2), 2).data;
  const moved = maskOf(mask, (at) => smoothed[at] > 0.5 !== mask.data[at] > 0);
  const roughness = localMean(
    moved,
    maskOf(mask, (at) => Math.abs(depth[at]) < 0.6),
  );
  const ring = maskOf(mask, (at) => depth[at] >= JUST_INSIDE.from && depth[at] <= JUST_INSIDE.to);
  const ringFirmness = localMean(
    planeOf(mask, (at) => ring.data[at] * Math.min(firmness.data[at], 1)),
    ring,
  );
  const ringSteps = localMean(
    planeOf(mask, (at) => ring.data[at] * Math.min(steps.data[at], AMPLE_STEP)),
    ring,
  );
  const bulk = boxBlur(mask, REACH.bulk).data;
  const whereCommon = (valueAt: (at: number) => number) => {
    const { data } = planeOf(mask, (at) => valueAt(at) * ramp(bulk[at], BULKY));
    const common = ramp(
      meanOf(planeOf(mask, (at) => ring.data[at] * data[at])) / (meanOf(ring) + 1e-6),
      COMMON,
    );
    return planeOf(mask, (at) => data[at] * common);
  };
  return {
    furry: whereCommon((at) => ramp(ringFirmness[at], FURRY) * ramp(ringSteps[at], TEXTURED)),
    leafy: whereCommon((at) => ramp(roughness[at] * (1 + GREEN_GAIN * greenery.data[at]), LEAFY)),
  };
}
