import { clamp, placementSchema, type Placement } from '#contract';

function limitsOf(name: keyof Placement) {
  const { minValue, maxValue } = placementSchema.shape[name].unwrap();
  return { min: minValue ?? -Infinity, max: maxValue ?? Infinity };
}

export const placementLimits = {
  x: limitsOf('x'),
  y: limitsOf('y'),
  scale: limitsOf('scale'),
  rotation: limitsOf('rotation'),
};

/** What the server accepts: a turn wraps around, and the rest stop at their limits. */
export function withinLimits(placement: Placement): Placement {
  const held = (name: keyof Placement) =>
    clamp(placement[name], placementLimits[name].min, placementLimits[name].max);
  const rotation = placement.rotation - 360 * Math.round(placement.rotation / 360);
  return { x: held('x'), y: held('y'), scale: held('scale'), rotation };
}
