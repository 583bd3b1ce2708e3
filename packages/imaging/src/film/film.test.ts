import { execa } from 'execa';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { motionStyles } from '#contract';

import { canMakeFilms, layerSizeFor, renderGridVideo, renderProVideo } from '.';
import { cameraMoves } from './camera';
import { blankPicture, toVideoPicture } from './planes';
import { shoot } from './shoot';

const provenance = { syntheticPerformer: true };

function painted({ width, height }, colourAt) {
  const channels = colourAt(0, 0).length;
  const data = new Uint8Array(width * height * channels);
  for (let at = 0; at < width * height; at++) {
    data.set(colourAt((at % width) / width, Math.floor(at / width) / height), at * channels);
  }
  return { data, width, height, channels };
}

const near = (value, centre, reach) => Math.abs(value - centre) < reach;
const square = (x, y) => [255, 255, 255, near(x, 0.5, 0.2) && near(y, 0.5, 0.2) ? 255 : 0];

async function framesOf(mp4, width, height) {
  const { stdout } = await execa({ input: mp4, encoding: 'buffer' })`ffmpeg -v error -i -
    -vf scale=${width}:${height} -f rawvideo -pix_fmt rgb24 -`;
  const count = stdout.length / (width * height * 3);
  const colourAt = (frame, x, y) => {
    const at = ((frame * height + y) * width + x) * 3;
    return [...stdout.subarray(at, at + 3)];
  };
  return { count, colourAt };
}

const closeTo = (colour) => colour.map((value) => expect.closeTo(value, -1));

/** The centre and spread of the light in a frame, which see moves far smaller than a pixel. */
function lightIn([{ samples, width }]) {
  let [total, sumX, sumY, sumXX, sumYY] = [0, 0, 0, 0, 0];
  samples.forEach((light, at) => {
    const [x, y] = [at % width, Math.floor(at / width)];
    total += light;
    sumX += light * x;
    sumY += light * y;
    sumXX += light * x * x;
    sumYY += light * y * y;
  });
  const [x, y] = [sumX / total, sumY / total];
  return { x, across: (sumXX / total - x * x) ** 0.5, down: (sumYY / total - y * y) ** 0.5 };
}

describe('the camera', () => {
  const subject = toVideoPicture(painted({ width: 280, height: 280 }, square));
  const seen = (camera, nearness?) => {
    const frame = blankPicture({ width: 200, height: 200 });
    shoot(subject, frame, camera, nearness);
    return lightIn(frame);
  };

  it.each(motionStyles)('neither warps nor jitters the product in %s', (motion) => {
    const path = Array.from({ length: 150 }, (_, frame) =>
      seen(cameraMoves[motion](frame / 149, 1)),
    );
    for (let frame = 1; frame < 149; frame++) {
      const [before, now, after] = path.slice(frame - 1, frame + 2);
      expect(now.across / now.down).toBeCloseTo(1, 2);
      expect(Math.abs(before.x - 2 * now.x + after.x)).toBeLessThan(0.25);
    }
  });

  it('moves a far wall and the product opposite ways in a slide', () => {
    const travel = (nearness) =>
      seen(cameraMoves.slide(1, 1), nearness).x - seen(cameraMoves.slide(0, 1), nearness).x;
    expect(travel(Float32Array.of(1))).toBeLessThan(-5);
    expect(travel(Float32Array.of(0.1))).toBeGreaterThan(5);
  });
});

it('makes a tagged 5 s H.264 film in true colour, as social networks take it', async () => {
  expect(await canMakeFilms()).toBe(true);
  const size = layerSizeFor('1:1');
  const source = {
    backdrop: painted(size, () => [200, 60, 40]),
    subject: painted(size, (x, y) => [20, 90, 180, square(x, y)[3]]),
    nearness: Float32Array.of(0.5, 1.5),
  };
  const film = await renderProVideo({ source, aspectRatio: '1:1', motion: 'slide', provenance });

  const probe = await execa({ input: film.mp4 })`ffprobe -v error -show_streams -of json -`;
  expect(JSON.parse(probe.stdout).streams).toMatchObject([
    { codec_name: 'h264', width: 1080, height: 1080, pix_fmt: 'yuv420p', duration: '5.000000' },
    { codec_name: 'aac' },
  ]);
  expect(film.mp4.indexOf('moov')).toBeLessThan(film.mp4.indexOf('mdat'));
  expect(film.mp4.subarray(0, film.mp4.indexOf('mdat')).includes('elst')).toBe(false);
  expect(film.mp4.includes('contains-synthetic-performer')).toBe(true);
  expect(await sharp(film.poster).metadata()).toMatchObject({ width: 1080, height: 1080 });

  const { colourAt } = await framesOf(film.mp4, 40, 40);
  expect(colourAt(75, 20, 20)).toEqual(closeTo([20, 90, 180]));
  expect(colourAt(75, 2, 2)).toEqual(closeTo([200, 60, 40]));
});

it('shows four pictures of any shape in order, then all together', async () => {
  const colours = [
    [220, 40, 40],
    [40, 200, 60],
    [40, 60, 220],
    [230, 220, 50],
  ];
  const sources = await Promise.all(
    colours.map(([r, g, b], index) =>
      sharp({
        create: { width: 450 + 300 * index, height: 800, channels: 3, background: { r, g, b } },
      })
        .jpeg()
        .toBuffer(),
    ),
  );
  const film = await renderGridVideo({ sources, provenance });
  expect(film).toMatchObject({ width: 1080, height: 1920 });

  const { count, colourAt } = await framesOf(film.mp4, 72, 128);
  expect(count).toBe(150);
  colours.forEach((colour, index) => {
    expect(colourAt(10 + 32 * index, 36, 64)).toEqual(closeTo(colour));
    expect(colourAt(149, 18 + 36 * (index % 2), 32 + 64 * (index >> 1))).toEqual(closeTo(colour));
  });
});
