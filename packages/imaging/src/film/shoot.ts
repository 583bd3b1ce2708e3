import { clamp } from '#contract';

import { mixBytes } from '../pixels/packed';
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

/** The source row between two real ones. Wide enough for any mosaic. */
const blendedWords = new Int32Array(1024);
const blendedRow = new Uint8Array(blendedWords.buffer);

/** Blends four samples at a time. */
function blendRows(source: Uint8Array, width: number, y: number, from: number, to: number): void {
  const words = new DataView(source.buffer);
  const upper = (Math.floor(y) * width) | 0;
  const lower = upper + width;
  const down = Math.round((y % 1) * 256) | 0;
  const blended = blendedWords;
  for (let word = from >> 2; word <= to >> 2; word++) {
    const a = words.getInt32(upper + word * 4, true);
    const b = words.getInt32(lower + word * 4, true);
    blended[word] = mixBytes(a, b, down);
  }
}

function stretchRow(start: number, step: number, into: Uint8Array): void {
  const row = blendedRow;
  const count = into.length;
  for (let x = 0, position = start | 0; x < count; x++, position = (position + step) | 0) {
    const left = row[position >> 16];
    const rise = row[(position >> 16) + 1] - left;
    into[x] = left + ((Math.imul(rise, position & 0xffff) + 0x8000) >> 16);
  }
}

function sampleRun(source: Uint8Array, plane: VideoPlane, run: Run, into: Uint8Array): void {
  const length = run.step * (into.length - 1);
  const left = clamp(run.left, 0, plane.width - 1.01 - length);
  const y = clamp(run.y, 0, plane.height - 1.01);
  blendRows(source, plane.width, y, Math.floor(left), Math.floor(left + length + 1));
  stretchRow(Math.floor(left * ONE) | 0, Math.floor(run.step * ONE) | 0, into);
}

/** The run of `source` that each row of `frame` shows. Rows at different depths move apart. */
function* runsOf(source: VideoPlane, frame: VideoPlane, camera: Camera, nearness: Float32Array) {
  let sourceY = 0;
  for (let row = 0; row < frame.height; row++) {
    // Nearness changes slowly, so the row above says well enough where this one will land.
    const at = clamp((sourceY + 0.5) * nearness.length, 0, nearness.length - 1);
    const [above, below] = [nearness[Math.floor(at)], nearness[Math.ceil(at)]];
    const { scale, lookX, lookY } = viewAt(camera, above + (below - above) * (at % 1));
    sourceY = ((row + 0.5) / frame.height - 0.5) / scale + lookY;
    const step = source.width / frame.width / scale;
    const left = (0.5 - 0.5 / scale + lookX) * source.width + step / 2 - 0.5;
    yield [row, { y: (sourceY + 0.5) * source.height - 0.5, left, step }] as const;
  }
}

/** A layer that is all at the subject's distance moves rigidly, so a product cannot warp. */
const RIGID: Float32Array = Float32Array.of(1);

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
      const span = source.spans?.[Math.floor(clamp(run.y, 0, source.height - 1.01))];
      if (!span) continue;
      const from = clamp(Math.floor((span.first - 1 - run.left) / run.step), 0, width);
      const to = clamp(Math.ceil((span.last + 1 - run.left) / run.step) + 1, 0, width);
      const part = { ...run, left: run.left + from * run.step };
      sampleRun(source.samples, source, part, colour.subarray(from, to));
      sampleRun(source.alpha, source, part, cover.subarray(from, to));
      for (let x = from; x < to; x++) {
        line[x] = colour[x] + (((line[x] * (255 - cover[x]) + 127) / 255) | 0);
      }
    }
  });
}
