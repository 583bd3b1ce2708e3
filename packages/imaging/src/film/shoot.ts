import { type Camera, viewAt } from './camera';
import type { VideoPicture, VideoPlane } from './planes';

/** Positions are 16.16 fixed point, so a slow move glides between pixels instead of stepping. */
const ONE = 1 << 16;

/** One row of the frame, as a run along a source plane. */
interface Run {
  y: number;
  left: number;
  step: number;
}

const clamp = (value: number, max: number): number => Math.min(max, Math.max(0, value));

function sampleRun(source: Uint8Array, plane: VideoPlane, run: Run, into: Uint8Array): void {
  const y = clamp(run.y, plane.height - 1.01);
  const upper = Math.floor(y) * plane.width;
  const lower = upper + plane.width;
  const down = Math.round((y % 1) * 256);
  const last = (plane.width - 1) * ONE - 1;
  const step = Math.round(run.step * ONE) | 0;
  let position = Math.round(run.left * ONE) | 0;
  for (let x = 0; x < into.length; x++, position += step) {
    const inside = position < 0 ? 0 : position > last ? last : position;
    const column = inside >> 16;
    const across = (inside >> 8) & 255;
    const a = source[upper + column];
    const b = source[lower + column];
    const top = (a << 8) + (source[upper + column + 1] - a) * across;
    const bottom = (b << 8) + (source[lower + column + 1] - b) * across;
    into[x] = ((top << 8) + (bottom - top) * down + ONE / 2) >> 16;
  }
}

/** The run of `source` that each row of `frame` shows. Rows at different depths move apart. */
function* runsOf(source: VideoPlane, frame: VideoPlane, camera: Camera, nearness: Float32Array) {
  let sourceY = 0;
  for (let row = 0; row < frame.height; row++) {
    // Nearness changes slowly, so the row above says well enough where this one will land.
    const at = clamp((sourceY + 0.5) * nearness.length, nearness.length - 1);
    const [above, below] = [nearness[Math.floor(at)], nearness[Math.ceil(at)]];
    const { scale, lookX, lookY } = viewAt(camera, above + (below - above) * (at % 1));
    sourceY = ((row + 0.5) / frame.height - 0.5) / scale + lookY;
    const step = source.width / frame.width / scale;
    const left = (0.5 - 0.5 / scale + lookX) * source.width + step / 2 - 0.5;
    yield [row, { y: (sourceY + 0.5) * source.height - 0.5, left, step }] as const;
  }
}

/** A layer that is all at the subject's distance moves rigidly, so a product cannot warp. */
const RIGID = Float32Array.of(1);

/** Draws a layer over the frame, as the camera sees it. */
export function shoot(layer: VideoPicture, frame: VideoPicture, camera: Camera, nearness = RIGID) {
  layer.forEach((source, component) => {
    const { samples, width } = frame[component];
    const [colour, cover] = [new Uint8Array(width), new Uint8Array(width)];
    for (const [row, run] of runsOf(source, frame[component], camera, nearness)) {
      const line = samples.subarray(row * width, (row + 1) * width);
      if (!source.alpha) {
        sampleRun(source.samples, source, run, line);
        continue;
      }
      const span = source.spans?.[Math.floor(clamp(run.y, source.height - 1.01))];
      if (!span) continue;
      const from = clamp(Math.floor((span.first - 1 - run.left) / run.step), width);
      const to = clamp(Math.ceil((span.last + 1 - run.left) / run.step) + 1, width);
      const part = { ...run, left: run.left + from * run.step };
      sampleRun(source.samples, source, part, colour.subarray(from, to));
      sampleRun(source.alpha, source, part, cover.subarray(from, to));
      for (let x = from; x < to; x++) {
        line[x] = colour[x] + (((line[x] * (255 - cover[x]) + 127) / 255) | 0);
      }
    }
  });
}
