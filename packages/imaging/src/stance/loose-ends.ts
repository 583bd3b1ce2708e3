import { quantile } from '../pixels/plane';
import type { Silhouette, Span } from './silhouette';

/** Lengths are shares of the outline's height, and breadths of its width. */
const CORDS = { length: 0.15, breadth: 0.12 };
/** A strand is followed over a break this long, if it goes on within this breadth. */
const STRAND = { gap: 0.05, stray: 0.1 };
/** Ends nearer than this are a clasp left open. */
const OPEN = 0.3;
/** A necklace that ends lower than this is in pieces, and cropping it would not help. */
const LOWEST_END = 0.4;
/** A row that covers this many times what the chain does holds a pendant, which must show. */
const PENDANT = 3;
const SPARE = 0.02;

/** Its top is nothing but a few thin straps or chains. */
export function risesInCords({ rows, width, height }: Silhouette): boolean {
  const top = rows.slice(0, Math.ceil(CORDS.length * height));
  return top.every((row) => (row?.count ?? 0) < CORDS.breadth * width);
}

/**
 * A chain that went behind a neck or a bust ends in two stumps. Returns the share of the height,
 * from the top, that holds them both, or undefined if the loop closes.
 */
export function looseEndsOf(outline: Silhouette): number | undefined {
  const { rows, tops, width, height } = outline;
  const breadths = rows.map((row) => (row ? row.right - row.left : 0));
  const widest = breadths.lastIndexOf(Math.max(...breadths));
  const [left, right] = (['left', 'right'] as const).map((side) => follow(outline, side, widest));
  const lower = Math.max(left.y, right.y);
  const open = tops.slice(left.x, right.x).filter((top) => top > lower + STRAND.gap * height);
  if (open.length <= OPEN * width || lower > LOWEST_END * height) return undefined;

  const counts = Float32Array.from(rows, (row) => row?.count ?? 0);
  const chain = quantile(counts, 0.5);
  const pendant = counts.findIndex((count) => count > PENDANT * chain);
  const abovePendant = pendant < 0 ? 1 : pendant / height - 2 * SPARE;
  return Math.max(SPARE, Math.min(lower / height + SPARE, abovePendant));
}

/** Where the outermost strand on one side ends, going up from row `from`. */
function follow({ rows, width, height }: Silhouette, side: keyof Span, from: number) {
  let end = { x: rows[from]?.[side] ?? 0, y: from };
  for (let y = from - 1; y >= 0 && end.y - y <= STRAND.gap * height; y--) {
    const x = rows[y]?.[side];
    if (x !== undefined && Math.abs(x - end.x) <= STRAND.stray * width) end = { x, y };
  }
  return end;
}
