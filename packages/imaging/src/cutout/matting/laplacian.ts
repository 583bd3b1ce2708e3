import { clamp } from '#contract/plain';

import type { Plane } from '../../pixels/plane';
import { conjugateGradient } from '../../pixels/solve';
import type { Raster } from '../../types';

/** Colour differences below about the root of this, out of 255, are taken for noise. */
const FLATNESS = 3;
/** More steps than this only smooth away fine leaves and hairs. */
const STEPS = 8;
const WINDOW = 9;
/** Pixels that share a 3 x 3 window lie within 5 x 5 of each other. */
const TAPS = 25;
const CENTRE_TAP = 12;

const squareOffsets = (radius: number, width: number) => {
  const side = 2 * radius + 1;
  return Int32Array.from(
    { length: side * side },
    (_, at) => (Math.floor(at / side) - radius) * width + (at % side) - radius,
  );
};

/** Centres a window's colours and scales them to unit covariance, by a Cholesky factor. */
function whiten(red: Float32Array, green: Float32Array, blue: Float32Array): void {
  let [r, g, b] = [0, 0, 0];
  for (let at = 0; at < WINDOW; at++) {
    r += red[at];
    g += green[at];
    b += blue[at];
  }
  let rr = FLATNESS * WINDOW,
    gg = rr,
    bb = rr,
    rg = 0,
    rb = 0,
    gb = 0;
  for (let at = 0; at < WINDOW; at++) {
    red[at] -= r / WINDOW;
    green[at] -= g / WINDOW;
    blue[at] -= b / WINDOW;
    rr += red[at] * red[at];
    gg += green[at] * green[at];
    bb += blue[at] * blue[at];
    rg += red[at] * green[at];
    rb += red[at] * blue[at];
    gb += green[at] * blue[at];
  }
  const first = Math.sqrt(rr);
  const greenOnRed = rg / first;
  const blueOnRed = rb / first;
  const second = Math.sqrt(gg - greenOnRed ** 2);
  const blueOnGreen = (gb - greenOnRed * blueOnRed) / second;
  const third = Math.sqrt(bb - blueOnRed ** 2 - blueOnGreen ** 2);
  for (let at = 0; at < WINDOW; at++) {
    red[at] /= first;
    green[at] = (green[at] - greenOnRed * red[at]) / second;
    blue[at] = (blue[at] - blueOnRed * red[at] - blueOnGreen * green[at]) / third;
  }
}

/** The rows of the matting Laplacian for the given pixels, as 5 x 5 taps each. */
function laplacianRows({ data, width, height }: Raster, pixels: Int32Array): Float32Array {
  const window = squareOffsets(1, width);
  const tapOf = squareOffsets(1, 5);
  const rowOf = new Int32Array(width * height).fill(-1);
  const isNeeded = new Uint8Array(width * height);
  pixels.forEach((at, row) => {
    rowOf[at] = row;
    for (let step = 0; step < WINDOW; step++)
      isNeeded[clamp(at + window[step], 0, rowOf.length - 1)] = 1;
  });

  const rows = new Float32Array(pixels.length * TAPS);
  const [red, green, blue] = [0, 1, 2].map(() => new Float32Array(WINDOW));
  for (let y = 1; y < height - 1; y++) {
    for (let centre = y * width + 1; centre < (y + 1) * width - 1; centre++) {
      if (!isNeeded[centre]) continue;
      for (let step = 0; step < WINDOW; step++) {
        const from = (centre + window[step]) * 3;
        red[step] = data[from];
        green[step] = data[from + 1];
        blue[step] = data[from + 2];
      }
      whiten(red, green, blue);
      for (let one = 0; one < WINDOW; one++) {
        const row = rowOf[centre + window[one]];
        if (row < 0) continue;
        const own = row * TAPS + CENTRE_TAP;
        rows[own]++;
        for (let other = 0; other < WINDOW; other++) {
          rows[own + tapOf[other] - tapOf[one]] -=
            1 / WINDOW +
            red[one] * red[other] +
            green[one] * green[other] +
            blue[one] * blue[other];
        }
      }
    }
  }
  return rows;
}

/**
 * Closed-form matting (Levin, Lischinski and Weiss): makes the alpha of `pixels` follow the
 * picture's own edges, while each is held to its present value as firmly as its `trust`.
 */
export function followEdges(
  picture: Raster,
  alpha: Plane,
  pixels: Int32Array,
  trust: Float32Array,
) {
  const rows = laplacianRows(picture, pixels);
  const offsets = squareOffsets(2, picture.width);
  const margin = offsets[TAPS - 1];
  const spread = new Float32Array(alpha.data.length + 2 * margin);
  const applyRows = (out: Float32Array) => {
    for (let row = 0, tap = 0; row < pixels.length; row++) {
      const at = pixels[row] + margin;
      let sum = 0;
      for (let step = 0; step < TAPS; step++) sum += rows[tap++] * spread[at + offsets[step]];
      out[row] = sum;
    }
  };

  // The unknown is the change in alpha, which is zero at every other pixel.
  const roughness = new Float32Array(pixels.length);
  spread.set(alpha.data, margin);
  applyRows(roughness);
  spread.fill(0);

  const diagonal = trust.map((weight, row) => (rows[row * TAPS + CENTRE_TAP] += weight));
  const excess = new Float32Array(pixels.length);
  const multiply = (vector: Float32Array, out: Float32Array) => {
    for (let row = 0; row < pixels.length; row++) spread[pixels[row] + margin] = vector[row];
    applyRows(out);
  };
  conjugateGradient(excess, roughness, STEPS, multiply, diagonal);
  pixels.forEach((at, row) => (alpha.data[at] = clamp(alpha.data[at] - excess[row])));
}
