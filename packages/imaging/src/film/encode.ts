import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { execa } from 'execa';

import { FILM_SECONDS, type Size } from '#contract';

import { type Provenance, provenanceXmp } from '../provenance';
import { blankPicture, type VideoPicture } from './planes';

const FRAMES_A_SECOND = 30;
const FRAME_COUNT = FILM_SECONDS * FRAMES_A_SECOND;
const XMP_BOX_ID = Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex');

/** What Reels and TikTok ask for: 4:2:0, closed GOPs, a sound track, index first, no edit list. */
const OUTPUT_OPTIONS = [
  '-c:v libx264 -preset veryfast -crf 18 -profile:v high -bf 0 -g 60',
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv',
  '-c:a aac -movflags +faststart -use_editlist 0 -avoid_negative_ts disabled',
].flatMap((options) => options.split(' '));

/** Fills every sample of the frame; `progress` runs from 0 to 1. */
export type DrawFrame = (frame: VideoPicture, progress: number) => void;

export async function canMakeFilms(): Promise<boolean> {
  const { stdout = '' } = await execa({ reject: false })`ffmpeg -hide_banner -encoders`;
  return stdout.includes('libx264');
}

function* rawFrames(size: Size, draw: DrawFrame): Generator<Buffer> {
  const frame = blankPicture(size);
  for (let index = 0; index < FRAME_COUNT; index++) {
    draw(frame, index / (FRAME_COUNT - 1));
    yield Buffer.concat(frame.map((plane) => plane.samples));
  }
}

/** ffmpeg writes no XMP. A box after the media moves none of the offsets in the index. */
function xmpBox(provenance: Provenance): Buffer {
  const box = Buffer.concat([
    Buffer.from('sizeuuid'),
    XMP_BOX_ID,
    Buffer.from(provenanceXmp(provenance)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

export async function encodeFilm(size: Size, draw: DrawFrame, provenance: Provenance) {
  // Moving the index to the front needs a file that ffmpeg can seek in.
  const folder = await mkdtemp(join(tmpdir(), 'product-photo-film-'));
  const file = join(folder, 'film.mp4');
  try {
    const stdin = Readable.from(rawFrames(size, draw), { highWaterMark: 2 });
    await execa({ input: stdin })`ffmpeg -v error
      -f rawvideo -pix_fmt yuv420p -s ${size.width}x${size.height} -r ${FRAMES_A_SECOND} -i -
      -f lavfi -t ${FILM_SECONDS} -i anullsrc=r=48000:cl=stereo ${OUTPUT_OPTIONS} ${file}`;
    return Buffer.concat([await readFile(file), xmpBox(provenance)]);
  } finally {
    await rm(folder, { recursive: true });
  }
}
