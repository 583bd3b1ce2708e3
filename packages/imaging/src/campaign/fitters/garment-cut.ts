import { clamp, maskOf, wholeOf } from '../../pixels/plane';
import { regionsOf } from '../../pixels/regions';
import { distance, type Point } from '../geometry';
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
const MID_SHOULDER = 0.115;
const SHOULDER_JOINT = { x: 0.15, y: 0.07 };
/** Square metres: less cloth than this beside the body is the curve of an armhole. */
const SMALLEST_SLEEVE = 0.0007;
const SLEEVE_HEAD = 0.08;
const SHOULDER_TO_WRIST = 0.55;
const CUFF_DEPTH = 0.035;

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
    hem: Math.max(
      first,
      widths.findLastIndex((row) => row >= 0.85 * width),
    ),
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
    const outer = Math.min(...[0, 0.01, 0.02].map((further) => topAt(MID_SHOULDER + further)));
    const inner = Math.min(...[0.065, 0.075, 0.085, 0.095, 0.105].map(topAt));
    return inner < Math.min(topAt(0), outer) - 0.04 / size ? inner : outer;
  });
  const found = tops.filter(Number.isFinite);
  return found.length > 0 ? Math.max(...found) : 0;
}

function cuffOf(sleeve: Point[], shoulder: Point, size: number): Point | undefined {
  const coversShoulder = sleeve.some(({ y }) => y < shoulder.y + SLEEVE_HEAD / size);
  if (!coversShoulder || sleeve.length * size ** 2 < SMALLEST_SLEEVE) return undefined;
  // Sleeves are cut across the arm, which hangs more steeply than they stick out.
  const middle = centreOf(sleeve);
  const way = { x: 0.6 * (middle.x - shoulder.x), y: Math.max(middle.y - shoulder.y, 0.05 / size) };
  const reach = ({ x, y }: Point) => (x * way.x + y * way.y) / distance({ x: 0, y: 0 }, way);
  const furthest = sleeve.reduce((most, point) => Math.max(most, reach(point)), -Infinity);
  return centreOf(sleeve.filter((point) => reach(point) > furthest - CUFF_DEPTH / size));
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
    const sleeve = [...(regionsOf(beside).at(0)?.pixels ?? [])].map((at) => pointAt(beside, at));
    const shoulder = {
      x: neck + (side * SHOULDER_JOINT.x) / size,
      y: top.y + SHOULDER_JOINT.y / size,
    };
    return cuffOf(sleeve, shoulder, size);
  });
  const sleeveDrop = Math.max(...cuffs.map((cuff) => (cuff ? cuff.y - top.y : 1)));
  const sized = cuffs.some(Boolean)
    ? { size: Math.min(size, SHOULDER_TO_WRIST / sleeveDrop), top }
    : sizedFor(SLEEVELESS_HALF_WAIST);
  return { worn, unwrap, ...sized, waist, trunk, hem, cuffs };
}
