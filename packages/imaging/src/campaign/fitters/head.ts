import { growBox, maskAbove, scaleBox } from '../../pixels/plane';
import { openRaster, readRaster } from '../../pixels/raster';
import { paint, regionsOf } from '../../pixels/regions';
import { boxBlur } from '../../pixels/resample';
import { bearing, between, boxAround, distance, pin } from '../geometry';
import { masked } from '../patch';
import { apexOf, covers, lifeScale, measureProduct, type Product } from '../product';
import type { Fitter } from '../stage';
import { laidOn } from './laid-on';

const ON_FACE = [
  { across: 0.005, down: 0.006, softness: 0.005, strength: 0.36 },
  { across: 0.0005, down: 0.001, softness: 0.0015, strength: 0.2 },
];
const ON_NECK = { across: 0.003, down: 0.003, softness: 0.0025, strength: 0.42 };

/** The eyes sit this far down the lenses. */
const EYE_LINE = 0.42;
const FRAME_OVER_TEMPLES = 1.04;

export const glasses: Fitter = (product, plate) => {
  const { width, height } = product.outline;
  const [left, right] = plate.sides.map((side) => plate.at(`temple${side}`));
  const bridge = between(left, right);
  const size = (distance(left, right) * FRAME_OVER_TEMPLES) / width;
  const onPlate = pin({ x: width / 2, y: height * EYE_LINE }, bridge, size, bearing(left, right));
  return laidOn(product, [{ onPlate, pivot: bridge }], ON_FACE);
};

/** Beads and hooks this many outline pixels apart still belong to one earring. */
const JOINING_RADIUS = 2;
const EARRING = [0.02, 0.06] as const;
const POST_DEPTH = 0.004;
const STUD = [0.008, 0.012] as const;
/** With the temples this far apart on the plate, the face is seen from the front. */
const BOTH_EARS_SPAN = 0.12;

/** The most upright of the larger pieces in the cut-out. */
async function oneOfPair(pair: Product): Promise<Product> {
  const { outline, picture } = pair;
  const joined = maskAbove(boxBlur(outline, JOINING_RADIUS), 0.01);
  const pieces = regionsOf(joined);
  const chosen = pieces
    .filter(({ pixels }) => pixels.length > 0.4 * pieces[0].pixels.length)
    .reduce((a, b) => (b.box.height > a.box.height ? b : a));
  for (const piece of pieces) if (piece !== chosen) paint(joined, piece, 0);
  const shrink = outline.width / picture.width;
  const { data } = masked({ ...picture, left: 0, top: 0 }, (x, y) =>
    Number(covers(joined, x * shrink, Math.min(y * shrink, outline.height - 1))),
  );
  const box = growBox(scaleBox(chosen.box, outline, picture), 0, picture);
  return measureProduct(
    await readRaster(openRaster({ ...picture, data }).extract(box)),
    pair.metres,
  );
}

export const earrings: Fitter = async (pair, plate) => {
  const earring = await oneOfPair(pair);
  const { outline, fill, centre } = earring;
  const isStud = fill > 0.6 && outline.height < 1.2 * outline.width && pair.metres < 0.03;
  const size = isStud ? lifeScale(earring, ...STUD) : lifeScale(earring, ...EARRING);
  const apex = apexOf(earring);
  const post = isStud ? centre : { ...apex, y: apex.y + POST_DEPTH / size };
  const seesBoth = distance(plate.at('templeL'), plate.at('templeR')) > BOTH_EARS_SPAN;
  const lobes = seesBoth ? [plate.at('lobeL'), plate.at('lobeR')] : [plate.at('lobeL')];
  const places = lobes.map((pivot) => ({ onPlate: pin(post, pivot, size), pivot }));
  const fitting = laidOn(earring, places, [ON_NECK]);
  // The frame takes in the whole profile, not only the ear.
  const { left, top, width, height } = fitting.extent;
  const nose = { x: plate.at('nose').x, y: top };
  return {
    ...fitting,
    extent: boxAround([{ x: left, y: top }, { x: left + width, y: top + height }, nose]),
  };
};
