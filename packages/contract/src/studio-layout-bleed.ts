import type { Size } from './frames';
import { entersFromTheTop, type CameraAngle, type CutoutShape, type Stance } from './product';
import type { Box } from './studio-layout';

/** A cut side goes this far out of the frame, so that its soft edge goes with it. */
const BLEED = 0.012;
const CLOSE_CROP_FILL = 0.87;
/** Hung from the top, a product leaves the frame empty below it unless it is as large as can be. */
const FILL_FROM_THE_TOP = 0.94;
/** At eye level the ground starts about this far down the frame. */
const GROUND_FROM = 0.7;

/** A wide product that hangs from the top of the frame can only stand where the ground is high. */
export function angleThatGrounds(shape: CutoutShape, stance: Stance, frame: Size): CameraAngle {
  const reach =
    (widestShare(shape) * Math.min(frame.width, frame.height) * shape.height) / shape.width;
  const fallsShort = entersFromTheTop(shape) && !stance.hangs && reach < GROUND_FROM * frame.height;
  return stance.angle === 'eyeLevel' && fallsShort ? 'above' : stance.angle;
}

function widestShare({ cutEdges }: Pick<CutoutShape, 'cutEdges'>): number {
  return cutEdges.includes('top') ? FILL_FROM_THE_TOP : CLOSE_CROP_FILL;
}

/**
 * A product that hangs off one side of the frame grows until it fills the frame like a close crop.
 * One that is cut on two opposite sides must span it. `ground` is the row that it stands on, if any.
 */
export function closeCropScales(
  { cutEdges, width, height }: CutoutShape,
  frame: Size,
  ground?: number,
) {
  const across = cutEdges.filter((edge) => edge === 'left' || edge === 'right').length;
  const down = cutEdges.length - across;
  const spanning = Math.max(
    across === 2 ? frame.width / width : 0,
    down === 2 ? frame.height / height : 0,
  );
  const standsOn = cutEdges.includes('bottom') ? undefined : ground;
  const headroom = cutEdges.includes('top') ? 1 + 2 * BLEED : CLOSE_CROP_FILL;
  const tallest = standsOn ? standsOn * headroom : frame.height * CLOSE_CROP_FILL;
  const filling = Math.min((widestShare({ cutEdges }) * frame.width) / width, tallest / height);
  return { least: (1 + 2 * BLEED) * spanning, filling };
}

export function bleedOff(box: Box, { cutEdges }: CutoutShape, frame: Size): Box {
  let { x, y } = box;
  if (cutEdges.includes('left')) x = Math.min(x, -BLEED * frame.width);
  if (cutEdges.includes('right')) x = Math.max(x, (1 + BLEED) * frame.width - box.width);
  if (cutEdges.includes('top')) y = Math.min(y, -BLEED * frame.height);
  if (cutEdges.includes('bottom')) y = Math.max(y, (1 + BLEED) * frame.height - box.height);
  return { ...box, x, y };
}
