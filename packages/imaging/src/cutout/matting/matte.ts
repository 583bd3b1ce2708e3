import { clamp, maskAbove, maskOf, planeOf, type Mask, type Plane } from '../../pixels/plane';
import { distanceTo } from '../../pixels/regions';
import { boxBlur, resample } from '../../pixels/resample';
import type { Raster } from '../../types';
import { followEdges } from './laplacian';
import { LocalColours } from './local-colours';
import { tonesOf } from './palette';
import { unmix, type Sides } from './unmix';

const T = (globalThis as any).T ?? {};

export function matte(picture: Raster, logits: Plane): Plane {
  const { width, height } = picture;
  const cell = Math.sqrt((width * height) / logits.data.length);
  const traced = maskAbove(resample(logits, picture), 0);
  const [inward, outward] = [distanceTo(traced, 0).data, distanceTo(traced, 1).data];
  const depth = planeOf(
    picture,
    (at) => (traced.data[at] ? inward[at] - 0.5 : 0.5 - outward[at]) / cell,
  );
  const thick = boxBlur(maskAbove(depth, T.fi ?? 1.2), Math.round(cell * 3));
  const tones = tonesOf(picture);
  const sides: Sides = {
    tones,
    product: new LocalColours(
      tones,
      maskOf(picture, (at) => depth.data[at] > (thick.data[at] > 0.02 ? (T.fi ?? 1.2) : 0.3)),
    ),
    ground: new LocalColours(
      tones,
      maskOf(picture, (at) => depth.data[at] < -(T.bo ?? 2)),
    ),
  };

  const alpha = planeOf(picture, (at) => traced.data[at]);
  const queue = new Int32Array(width * height);
  const trust = new Float32Array(width * height);
  const queued = new Uint8Array(width * height);
  let count = 0;
  const band = T.band ?? 1;
  for (let at = 0; at < queued.length; at++) {
    if (Math.abs(depth.data[at]) > band) continue;
    queued[at] = 1;
    queue[count++] = at;
  }
  const reach = T.reach ?? 2;
  for (let next = 0; next < count; next++) {
    const at = queue[next];
    const deep = depth.data[at];
    const odds = (T.po ?? 2.5) * Math.tanh(deep * (T.ps ?? 1)) + deep * (T.pd ?? 0.15);
    const found = unmix(sides, at, odds);
    alpha.data[at] = found.alpha;
    trust[at] = (T.tr ?? 0.002) / (found.variance + (T.tv ?? 0.02));
    if (Math.abs(found.alpha - traced.data[at]) < (T.grow ?? 0.2)) continue;
    const x = at % width;
    const y = (at - x) / width;
    for (let row = Math.max(y - reach, 0); row <= Math.min(y + reach, height - 1); row++) {
      for (
        let near = row * width + Math.max(x - reach, 0);
        near <= row * width + Math.min(x + reach, width - 1);
        near++
      ) {
        if (queued[near]) continue;
        queued[near] = 1;
        queue[count++] = near;
      }
    }
  }
  const pixels = queue.slice(0, count).sort();
  if (!T.nolap)
    followEdges(
      picture,
      alpha,
      pixels,
      Float32Array.from(pixels, (at) => trust[at]),
    );
  const k = T.st ?? 1.15;
  for (const at of pixels) alpha.data[at] = clamp((alpha.data[at] - 0.5) * k + 0.5);
  return alpha;
}
