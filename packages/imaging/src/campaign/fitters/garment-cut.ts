import { clamp, type Point } from '#contract';

import { maskOf, wholeOf } from '../../pixels/plane';
import { regionsOf } from '../../pixels/regions';
import { warped, type Mover } from '../patch';
import { centreOf, covers, outlineOf, pointAt, type Product, type Span } from '../product';

/** What a garment's outline tells of its cut, in pixels of that outline as it is worn. */
export interface GarmentCut {
  worn: Product;
  /** From the worn outline back to the flat one. */
  unwrap: Mover;
  /** Metres to a pixel. */
  size: number;
  /** On the centre line, level with the middle of the shoulders. */
  top: Point;
  waist: Point;
  /** The body of the garment in each row, without sleeves that hang clear of it. */
  trunk: (Span | undefined)[];
  /** The last row that is clear of any curve or fold in the hem. */
  hem: number;
  /** Where each sleeve ends, the one on the picture's left first. */
  cuffs: (Point | undefined)[];
}

/** Rows to look for the waist in, as shares of the height, then metres as worn. */
const PROPORTIONS = {
  top: { waistRows: [0.4, 0.94], halfWaist: 0.162, length: [0.42, 0.63] },
  dress: { waistRows: [0.22, 0.55], halfWaist: 0.138, length: [0.74, 1.25] },
} as const;
export type GarmentKind = keyof typeof PROPORTIONS;

const SLEEVELESS_HALF_WAIST = 0.132;
/** Metres from the centre line. A hood is never as wide as the shoulders. */
const OVER_SHOULDER = [0.135, 0.145, 0.155];
const BESIDE_NECK = [0.065, 0.075, 0.085, 0.095, 0.105, 0.115, 0.125];
const SHOULDER_SLOPE = 0.008;
const STRAP_RISE = 0.04;
const STRAP_OVERHANG = 0.014;
const SHOULDER_JOINT = { x: 0.15, y: 0.07 };
/** Square metres: less cloth than this beside the body is a frill or the curve of an armhole. */
const SMALLEST_SLEEVE = 0.0016;
const SLEEVE_HEAD = 0.08;
const SHOULDER_TO_WRIST = 0.55;
const TO_ELBOW = 0.28;
const CUFF_DEPTH = 0.02;
const HALF_ARM = 0.04;
/** A sleeve that ends this near the shoulder leaves the arm as it is. */
const CAP_SLEEVE = 0.14;

/** Of the half waist, the share that faces the camera, and how much the rest narrows as it turns. */
const FLAT_FRONT = 0.5;
const TURNING_AWAY = 0.72;

const widthOf = (span: Span | undefined) => (span ? span.end - span.start : 0);
const middleOf = (spans: (Span | undefined)[]) =>
  centreOf(spans.flatMap((span, y) => (span ? [{ x: (span.start + span.end) / 2, y }] : []))).x;

function runThrough({ outline }: Product, x: number, y: number): Span | undefined {
  if (!covers(outline, x, y)) return undefined;
  let [start, end] = [Math.floor(x), Math.floor(x)];
  while (covers(outline, start - 1, y)) start--;
  while (covers(outline, end, y)) end++;
  return { start, end };
}

function readTrunk(product: Product, kind: GarmentKind) {
  const { outline, rows, centre } = product;
  const rowAt = (share: number) => Math.floor(share * outline.height);
  // An open jacket has nothing on its centre line, so there the whole row counts.
  const trunk = rows.map((row, y) => runThrough(product, centre.x, y) ?? row);
  const [first, last] = PROPORTIONS[kind].waistRows.map(rowAt);
  const widths = trunk.map(widthOf);
  const sorted = widths.slice(first, last + 1).sort((a, b) => a - b);
  const width = Math.max(sorted[Math.floor(sorted.length * 0.1)], outline.width / 5);
  const armpit = widths.findIndex((row, y) => y >= first && row <= 1.12 * width);
  return {
    trunk,
    width,
    armpit,
    hem: Math.max(first, widths.findLastIndex((row) => row >= 0.85 * width) - rowAt(0.04)),
    neck: middleOf(rows.slice(rowAt(0.04), rowAt(0.2) + 1)),
    waist: { x: middleOf(trunk.slice(first, last + 1)), y: (first + last) / 2 },
  };
}

/** Laid flat, a garment shows half its girth; worn, its sides turn away and its sleeves fall. */
function wrapping(middle: number, halfWaist: number): Mover {
  const front = FLAT_FRONT * halfWaist;
  return (point) => {
    const past = Math.max(Math.abs(point.x - middle) - 0.6 * front, 0);
    const turned = past < 0.8 * front ? past ** 2 / (1.6 * front) : past - 0.4 * front;
    point.x += Math.sign(point.x - middle) * turned * (1 / TURNING_AWAY - 1);
  };
}

/** A hood or a hanger rises above the shoulders only near the middle; straps are thin. */
function shoulderLine({ columns }: Product, middle: number, size: number): number {
  const tops = [-1, 1].map((side) => {
    const topAt = (metres: number) =>
      columns[Math.round(middle + (side * metres) / size)]?.start ?? Infinity;
    const outer = Math.min(...OVER_SHOULDER.map(topAt));
    const inner = Math.min(...BESIDE_NECK.map(topAt));
    const isStrap = inner < Math.min(topAt(0), outer) - STRAP_RISE / size;
    return isStrap ? inner + STRAP_OVERHANG / size : outer - SHOULDER_SLOPE / size;
  });
  const found = tops.filter(Number.isFinite);
  return found.length > 0 ? Math.max(...found) : 0;
}

/** Where the middle of the arm comes out of a sleeve, which hangs to `side` of `shoulder`. */
function cuffOf(sleeve: Point[], shoulder: Point, side: number, size: number): Point | undefined {
  const coversShoulder = sleeve.some(({ y }) => y < shoulder.y + SLEEVE_HEAD / size);
  if (!coversShoulder || sleeve.length * size ** 2 < SMALLEST_SLEEVE) return undefined;
  const lowest = sleeve.reduce((most, { y }) => Math.max(most, y), 0);
  const above = (from: number, to: number) =>
    sleeve.filter(({ y }) => (lowest - y) * size >= from && (lowest - y) * size <= to);
  if ((lowest - shoulder.y) * size > TO_ELBOW) return centreOf(above(0, CUFF_DEPTH));
  // A short sleeve's end slants, so the arm is placed by its outer edge, which must stay covered.
  const outmost = (points: Point[]) =>
    points.reduce((most, { x }) => Math.max(most, x * side), -Infinity);
  const edge = Math.min(outmost(above(0.03, 0.04)), outmost(above(0.06, 0.07)));
  const x = side * (edge - HALF_ARM / size);
  return Number.isFinite(x) ? { x, y: lowest - 0.025 / size } : undefined;
}

export function readCut(flat: Product, kind: GarmentKind): GarmentCut {
  const laidOut = readTrunk(flat, kind);
  const unwrap = wrapping((laidOut.neck + laidOut.waist.x) / 2, laidOut.width / 2);
  const { data } = warped(flat.small, wholeOf(flat.small), unwrap);
  const worn = { ...flat, ...outlineOf({ ...flat.small, data }) };
  const { trunk, width, armpit, hem, neck, waist } = readTrunk(worn, kind);
  const { halfWaist, length } = PROPORTIONS[kind];

  const sizedFor = (half: number) => {
    const wanted = (2 * half) / width;
    const hanging = Math.max(worn.outline.height - shoulderLine(worn, neck, wanted), 1);
    const size = clamp(hanging * wanted, length[0], length[1]) / hanging;
    return { size, top: { x: neck, y: shoulderLine(worn, neck, size) } };
  };
  const { size, top } = sizedFor(halfWaist);
  const cuffs = [-1, 1].map((side) => {
    const beside = maskOf(worn.outline, (at) => {
      const { x, y } = pointAt(worn.outline, at);
      const row = trunk[Math.floor(y)];
      if (!row || !worn.outline.data[at]) return false;
      if (y < armpit) return (x - neck) * side > 0.54 * width;
      return side < 0 ? x < row.start : x > row.end;
    });
    // A sleeve that touches the body comes in pieces; a ragged hem's pieces lie further in.
    const sleeve = regionsOf(beside)
      .map(({ pixels }) => [...pixels].map((at) => pointAt(beside, at)))
      .filter((piece, rank) => rank === 0 || (centreOf(piece).x - waist.x) * side > 0.56 * width)
      .flat();
    const shoulder = {
      x: neck + (side * SHOULDER_JOINT.x) / size,
      y: top.y + SHOULDER_JOINT.y / size,
    };
    return cuffOf(sleeve, shoulder, side, size);
  });
  const sleeveDrop = Math.max(...cuffs.map((cuff) => (cuff ? cuff.y - top.y : 1)));
  const sized = cuffs.some(Boolean)
    ? { size: Math.min(size, SHOULDER_TO_WRIST / sleeveDrop), top }
    : sizedFor(SLEEVELESS_HALF_WAIST);
  const longer = cuffs.map((cuff) =>
    cuff && (cuff.y - top.y) * sized.size > CAP_SLEEVE ? cuff : undefined,
  );
  return { worn, unwrap, ...sized, waist, trunk, hem, cuffs: longer };
}
