import type { CutoutShape, Size } from '#contract';

/** A seller's photo as it is kept: upright, sRGB and without metadata. */
export interface StoredPhoto extends Size {
  jpeg: Buffer;
  /** A greyscale PNG of the photo's own transparency, if it came with any. */
  alpha: Buffer | null;
}

/** The product alone: straight-alpha RGBA, trimmed to its outline, 2560 px at most. */
export interface Cutout {
  png: Buffer;
  shape: CutoutShape;
}

/** Uncompressed 8-bit sRGB pixels, with straight alpha when there are four channels. */
export interface Raster extends Size {
  data: Uint8Array;
  channels: 3 | 4;
}

export interface Still extends Size {
  jpeg: Buffer;
}

/** A picture before it is flattened, so that a film can move its camera through it. */
export interface Layers {
  /** The set with the subject's shadows and reflection, without the subject. */
  backdrop: Raster;
  /** The product (and the figure that wears it) on transparency, at the backdrop's size. */
  subject: Raster;
  /**
   * For each row of the backdrop, the subject's distance divided by the set's: 1 where the subject
   * stands, less behind it, more in front of it.
   */
  nearness: Float32Array;
}
