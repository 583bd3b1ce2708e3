import sharp from 'sharp';
import {
  applyToPoint,
  compose,
  inverse,
  scale,
  translate,
  type Matrix,
} from 'transformation-matrix';

import type { Placement, Point, Size } from '#contract';

import { fitWithin, growBox, scaleSize, type Box } from '../pixels/plane';
import { openRaster, readRaster } from '../pixels/raster';
import { boxAround, extentOf, pin, scaleOf } from './geometry';
import { channelOf, moveBy, opacityOf, warped, type Field, type Mover, type Patch } from './patch';
import type { Anchor, Plate } from './plates';
import type { Product } from './product';
import { darken, type Lighting, type Shadow } from './shadow';

/** Where a product goes on a plate, and how it is then drawn. */
export interface Fitting {
  /** The product's box on the plate, which the frame must show. */
  extent: Box;
  /** The figure and the product as layers, the first at the back. */
  dress: (stage: Stage) => Promise<Patch[]>;
}

export type Fitter = (product: Product, plate: Plate) => Fitting | Promise<Fitting>;

/** Pixels. In a close-up most of a larger picture would fall outside the frame. */
const LARGEST_ENLARGEMENT = 1600;

/** A plate seen through one frame. */
export class Stage implements Lighting {
  readonly pixelsPerMetre: number;
  readonly away: number;
  /** From metres on the plate to pixels of the frame. */
  readonly toFrame: Matrix;

  /** `adjustment` is the seller's, with its offset in metres. */
  constructor(
    readonly plate: Plate,
    readonly view: Box,
    readonly frame: Size,
    private readonly adjustment: Placement,
  ) {
    this.pixelsPerMetre = frame.height / view.height;
    this.away = plate.mirrored ? -1 : 1;
    this.toFrame = compose(scale(this.pixelsPerMetre), translate(-view.left, -view.top));
  }

  resized(frame: Size): Stage {
    return new Stage(this.plate, this.view, frame, this.adjustment);
  }

  locate(point: Point): Point {
    return applyToPoint(this.toFrame, point);
  }

  /** The box that holds some anchors, with a margin in metres. */
  around(anchors: Anchor[], margin: number): Box {
    const points = anchors.map((anchor) => this.locate(this.plate.at(anchor)));
    return growBox(boxAround(points), margin * this.pixelsPerMetre, this.frame);
  }

  /** `beyond` is how many metres to read past the sides and bottom of the frame. */
  figure(beyond = 0): Promise<Patch> {
    return this.read(this.plate.picture, beyond);
  }

  async masks(beyond = 0): Promise<{ L: Field; R: Field; front: Field }> {
    const masks = await this.read(this.plate.masks, beyond);
    return { L: channelOf(masks, 0), R: channelOf(masks, 1), front: channelOf(masks, 2) };
  }

  /** From the product's outline to the frame, with the seller's adjustment made about `pivot`. */
  adjusted(onPlate: Matrix, pivot: Point): Matrix {
    const { x, y, scale: size, rotation } = this.adjustment;
    const moved = { x: pivot.x + x, y: pivot.y + y };
    return compose(this.toFrame, pin(pivot, moved, size, (rotation * Math.PI) / 180), onPlate);
  }

  /**
   * `unbend` takes a point of a bent outline back to where it is in the cut-out, and `room` is how
   * many metres the bend may reach outside the product's box.
   */
  async draw(
    { picture, outline }: Product,
    toFrame: Matrix,
    unbend?: Mover,
    room = 0,
  ): Promise<Patch> {
    // Resized first, since bilinear shrinking would alias.
    const largest = Math.max(picture.width, picture.height, LARGEST_ENLARGEMENT);
    const size = fitWithin(scaleSize(outline, scaleOf(toFrame)), largest);
    const pixels = await readRaster(openRaster(picture).resize({ ...size, fit: 'fill' }));
    const toOutline = moveBy(inverse(toFrame));
    const [across, down] = [size.width / outline.width, size.height / outline.height];
    const slack = room * this.pixelsPerMetre + 1;
    return warped(pixels, growBox(extentOf(outline, toFrame), slack, this.frame), (point) => {
      toOutline(point);
      unbend?.(point);
      point.x *= across;
      point.y *= down;
    });
  }

  /** Darkens `receiver` in place. */
  cast(caster: Patch, receiver: Patch, ...shadows: Shadow[]): void {
    for (const shadow of shadows) darken(receiver, opacityOf(caster), caster, shadow, this);
  }

  private async read(file: string, beyond: number): Promise<Patch> {
    const whole = scaleSize(this.plate, this.pixelsPerMetre);
    const corner = this.locate({ x: 0, y: 0 });
    const [left, top] = [Math.round(corner.x), Math.round(corner.y)];
    const extra = Math.round(beyond * this.pixelsPerMetre);
    const seen = {
      left: -left - extra,
      top: -top,
      width: this.frame.width + 2 * extra,
      height: this.frame.height + extra,
    };
    const part = growBox(seen, 0, whole);
    const { data } = await readRaster(
      sharp(file)
        .resize({ ...whole, fit: 'fill' })
        .flop(this.plate.mirrored)
        .extract(part)
        .ensureAlpha(),
    );
    return { ...part, left: left + part.left, top: top + part.top, data };
  }
}
