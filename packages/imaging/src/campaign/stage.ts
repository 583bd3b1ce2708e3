import sharp from 'sharp';
import {
  applyToPoint,
  compose,
  inverse,
  scale,
  translate,
  type Matrix,
} from 'transformation-matrix';

import type { Placement, Size } from '#contract';

import { growBox, scaleSize, type Box } from '../pixels/plane';
import { openRaster, readRaster } from '../pixels/raster';
import { extentOf, pin, scaleOf, type Point } from './geometry';
import { channelOf, moveBy, opacityOf, warped, type Field, type Mover, type Patch } from './patch';
import type { Plate } from './plates';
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

/** Metres that a bent product may reach outside its own box. */
const BEND_ROOM = 0.03;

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

  locate(point: Point): Point {
    return applyToPoint(this.toFrame, point);
  }

  figure(): Promise<Patch> {
    return this.read(this.plate.picture);
  }

  async masks(): Promise<{ L: Field; R: Field; front: Field }> {
    const masks = await this.read(this.plate.masks);
    return { L: channelOf(masks, 0), R: channelOf(masks, 1), front: channelOf(masks, 2) };
  }

  /** From the product's outline to the frame, with the seller's adjustment made about `pivot`. */
  adjusted(onPlate: Matrix, pivot: Point): Matrix {
    const { x, y, scale: size, rotation } = this.adjustment;
    const moved = { x: pivot.x + x, y: pivot.y + y };
    return compose(this.toFrame, pin(pivot, moved, size, (rotation * Math.PI) / 180), onPlate);
  }

  /** `unbend` takes a point of a bent outline back to where it is in the cut-out. */
  async draw({ picture, outline }: Product, toFrame: Matrix, unbend?: Mover): Promise<Patch> {
    const size = scaleSize(outline, scaleOf(toFrame));
    // Resized first, since bilinear shrinking would alias.
    const pixels = await readRaster(openRaster(picture).resize({ ...size, fit: 'fill' }));
    const toOutline = moveBy(inverse(toFrame));
    const [across, down] = [size.width / outline.width, size.height / outline.height];
    const slack = unbend ? BEND_ROOM * this.pixelsPerMetre : 1;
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

  private async read(file: string): Promise<Patch> {
    const whole = scaleSize(this.plate, this.pixelsPerMetre);
    const corner = this.locate({ x: 0, y: 0 });
    const [left, top] = [Math.round(corner.x), Math.round(corner.y)];
    const box = growBox({ left, top, ...whole }, 0, this.frame);
    const { data } = await readRaster(
      sharp(file)
        .resize({ ...whole, fit: 'fill' })
        .flop(this.plate.mirrored)
        .extract({ ...box, left: box.left - left, top: box.top - top })
        .ensureAlpha(),
    );
    return { ...box, data };
  }
}
