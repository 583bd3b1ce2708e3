import { applyToPoint, inverse } from 'transformation-matrix';

import { clamp, type Point } from '#contract';

import { between, distance, extentOf, pin, smoothstep } from '../geometry';
import { channelOf, masked, opacityOf, type Mover, type Patch } from '../patch';
import { covers, lifeScale, type Product } from '../product';
import type { Shadow } from '../shadow';
import type { Fitter, Stage } from '../stage';
import { laidOn } from './laid-on';

const ON_SKIN: Shadow = { across: 0.0014, down: 0.0014, softness: 0.0013, strength: 0.55 };

/** Metres. The loop may be opened or closed this far to meet the sides of the neck. */
const LOOP_WIDTH = [0.07, 0.14] as const;
const LONGEST_DROP = 0.24;
const CHAIN_CLIMB = 0.026;
/** Darker than this share of the neck is hair hanging behind it. */
const DARKEST_SKIN = 0.55;
const DRAPE_ROOM = 0.05;
const FADE = 0.003;
/** Strands gather into this share of the half neck before they go behind it. */
const GATHERED = 0.15;
/** The share of the drop over which the sides bend. */
const BEND_REACH = 0.65;
/** A cut-out this solid is a pendant without its chain. */
const SOLID = 0.5;

/** Where the loop has opened out; what lies above goes behind the neck. In pixels of the outline. */
interface Opening extends Point {
  /** From the middle to the nearest strand, and to the far side of the furthest. */
  inner: number;
  outer: number;
}

function openingOf({ rows, outline }: Product): Opening {
  const upper = rows.slice(0, Math.ceil(rows.length * 0.35));
  const widths = upper.map((row) => (row ? row.end - row.start : 1));
  const y = widths.findIndex((width) => width >= 0.94 * Math.max(...widths));
  const outer = widths[y] / 2;
  const x = (upper[y]?.start ?? 0) + outer;
  let inner = 0;
  while (inner < outer && !covers(outline, x - inner, y) && !covers(outline, x + inner, y)) inner++;
  // Something in the middle is a stone, which gathering would stretch.
  const clear = inner > 0.2 * outer ? inner - 1 : outer;
  return { x, y: y + 1, inner: clamp(clear, 0.2 * outer, 0.95 * outer), outer };
}

/** Climbs from the base of the neck to its outline, which is where a chain disappears. */
function edgeOfNeck(stage: Stage, base: Point, outward: number, figure: Patch): Point {
  const end = stage.locate(base);
  const [red, opacity] = [channelOf(figure, 0), opacityOf(figure)];
  const darkest = DARKEST_SKIN * red(end.x, end.y);
  const isSkin = ({ x, y }: Point) => opacity(x, y) > 0.5 && red(x, y) > darkest;
  const highest = end.y - CHAIN_CLIMB * stage.pixelsPerMetre;
  while (end.y > highest && isSkin(end)) {
    end.x += 0.6 * outward;
    end.y -= 1;
  }
  return end;
}

/** Bends the loop's sides so that its strands land on `left` and `right`; the middle stays true. */
function draping([left, right]: Point[], opening: Opening, bottom: number): Mover {
  const neck = between(left, right);
  const half = distance(left, right) / 2;
  const tilt = (right.y - left.y) / (2 * half);
  const { inner, outer } = opening;
  const gathered = half - Math.min(outer - inner, GATHERED * half);
  const untouched = Math.min(inner, gathered) / 2;
  const line = (value: number, from: number, to: number) => (value - from) / (to - from);
  const flatAt = (worn: number) => {
    if (worn < untouched) return worn;
    if (worn < gathered) return untouched + (inner - untouched) * line(worn, untouched, gathered);
    return worn < half ? inner + (outer - inner) * line(worn, gathered, half) : outer + worn - half;
  };
  // Averaged over its neighbours, so that a chain shows no kink.
  const smoothly = (worn: number) => {
    const reach = Math.min(worn, Math.abs(half - worn), gathered - untouched) / 2;
    return (flatAt(worn - reach) + flatAt(worn) + flatAt(worn + reach)) / 3;
  };
  return (point) => {
    const bend = clamp(1 - (point.y - neck.y) / (BEND_REACH * Math.max(bottom - neck.y, 1))) ** 2;
    const across = point.x - neck.x;
    const flat = bend > 0 ? smoothly(Math.abs(across)) : 0;
    point.y += bend * (opening.y - neck.y - tilt * across);
    point.x += bend * (opening.x + Math.sign(across) * flat - point.x);
  };
}

export const necklace: Fitter = (product, plate) => {
  const chest = plate.at('chest');
  if (product.fill > SOLID) {
    const onPlate = pin(product.centre, chest, lifeScale(product, 0.02, 0.06));
    return laidOn(product, [{ onPlate, pivot: chest }], [ON_SKIN]);
  }
  const { outline } = product;
  const opening = openingOf(product);
  const below = { width: outline.width, height: Math.max(outline.height - opening.y, 1) };
  const loop = 2 * opening.outer;
  const size = Math.min(
    clamp(lifeScale(product, 0.14, 0.3) * loop, ...LOOP_WIDTH) / loop,
    LONGEST_DROP / below.height,
  );
  const bases = plate.sides.map((side) => plate.at(`neck${side}`));
  const hangs = { x: chest.x, y: between(bases[0], bases[1]).y - CHAIN_CLIMB / 2 };
  return {
    extent: extentOf(below, pin({ x: opening.x, y: 0 }, hangs, size)),
    async dress(stage) {
      const figure = await stage.figure();
      const skin = opacityOf(figure);
      const [left, right] = bases.map((base, side) =>
        edgeOfNeck(stage, base, side * 2 - 1, figure),
      );
      const toFrame = stage.adjusted(pin(opening, hangs, size), hangs);
      const ends = [left, right].map((end) => applyToPoint(inverse(toFrame), end));
      const chain = await stage.draw(
        product,
        toFrame,
        draping(ends, opening, outline.height),
        DRAPE_ROOM,
      );
      const fade = FADE * stage.pixelsPerMetre;
      const drawn = masked(chain, (x, y) => {
        const end = left.y + ((right.y - left.y) * (x - left.x)) / (right.x - left.x);
        return smoothstep(-fade, fade, y - end) * skin(x, y);
      });
      stage.cast(drawn, figure, ON_SKIN);
      return [figure, drawn];
    },
  };
};
