import type { Size } from '#contract';

import type { Raster } from '../types';

export interface VideoPlane extends Size {
  samples: Uint8Array;
  /** Present for a layer with transparency, whose samples are then premultiplied. */
  alpha?: Uint8Array;
  /** The columns that are not clear in each row or the one below it; the rest need no drawing. */
  spans?: ({ first: number; last: number } | undefined)[];
}

/** Y, then Cb and Cr at half size: frames are moved in the encoder's own format, at half the work. */
export type VideoPicture = VideoPlane[];

/** BT.709 at video range: the weights of red, green and blue, then the offset. */
const COMPONENTS = [
  { weights: [0.1826, 0.6142, 0.062], offset: 16, shrink: 1 },
  { weights: [-0.1006, -0.3386, 0.4392], offset: 128, shrink: 2 },
  { weights: [0.4392, -0.3989, -0.0403], offset: 128, shrink: 2 },
];

/** Samples are read four at a time, so the last read may reach three bytes past the end. */
const paddedBytes = (length: number) => new Uint8Array(new ArrayBuffer(length + 3), 0, length);

export function blankPicture({ width, height }: Size): VideoPicture {
  return COMPONENTS.map(({ shrink }) => {
    const size = { width: Math.floor(width / shrink), height: Math.floor(height / shrink) };
    return { ...size, samples: paddedBytes(size.width * size.height) };
  });
}

function fillPlane(plane: VideoPlane, raster: Raster, component: (typeof COMPONENTS)[number]) {
  const { data, channels } = raster;
  const { offset, shrink } = component;
  const [red, green, blue] = component.weights;
  const { samples, alpha, width, height } = plane;
  const share = 1 / (255 * shrink * shrink);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let sum = 0;
      let cover = 0;
      for (let row = y * shrink; row < (y + 1) * shrink; row++) {
        for (let column = x * shrink; column < (x + 1) * shrink; column++) {
          const at = (row * raster.width + column) * channels;
          const opacity = channels === 4 ? data[at + 3] : 255;
          sum += opacity * (offset + red * data[at] + green * data[at + 1] + blue * data[at + 2]);
          cover += opacity;
        }
      }
      samples[y * width + x] = sum * share + 0.5;
      if (alpha) alpha[y * width + x] = cover * share * 255 + 0.5;
    }
  }
}

function coveredSpans(alpha: Uint8Array, { width, height }: Size): VideoPlane['spans'] {
  return Array.from({ length: height - 1 }, (_, row) => {
    const isClear = (x: number) => !alpha[row * width + x] && !alpha[(row + 1) * width + x];
    let [first, last] = [0, width - 1];
    while (first < width && isClear(first)) first++;
    while (last > first && isClear(last)) last--;
    return first < width ? { first, last } : undefined;
  });
}

export function toVideoPicture(raster: Raster): VideoPicture {
  return blankPicture(raster).map((plane, index) => {
    if (raster.channels === 4) plane.alpha = paddedBytes(plane.samples.length);
    fillPlane(plane, raster, COMPONENTS[index]);
    if (plane.alpha) plane.spans = coveredSpans(plane.alpha, plane);
    return plane;
  });
}

/** The least clear space round a layer, as a fraction of the picture. */
export function marginOf([{ spans = [], width, height }]: VideoPicture): number {
  const margins = spans.flatMap((span, row) =>
    span ? [span.first / width, 1 - span.last / width, row / height, 1 - row / height] : [],
  );
  return margins.reduce((least, margin) => Math.min(least, margin), 0.5);
}
