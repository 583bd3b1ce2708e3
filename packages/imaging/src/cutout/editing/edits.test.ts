import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import type { CutoutEdit } from '#contract';

import { takeIn } from '../../intake/take-in';
import { readRaster } from '../../pixels/raster';
import type { Cutout, StoredPhoto } from '../../types';
import { cutOut } from '../cut-out';
import { alphaOf } from '../shape';
import { drawProduct } from '../testing/drawn-products';
import { compareAlpha } from '../testing/pairs';
import { applyEdits, previewEdits } from './edits';

const LEFT_BOTTLE = { x: 0.28, y: 0.4 };
const RIGHT_BOTTLE = { x: 0.72, y: 0.4 };
const CORNER = { x: 0.03, y: 0.05 };

const tap = (keep: boolean, at: typeof CORNER): CutoutEdit => ({ type: 'tap', keep, at });
const brush = (keep: boolean, radius: number, ...path: (typeof CORNER)[]): CutoutEdit => ({
  type: 'brush',
  keep,
  radius,
  path,
});

describe.each(['on a ground', 'with its own transparency'])('two bottles %s', (kind) => {
  let photo: StoredPhoto;
  let cutout: Cutout;
  let editState: Buffer;

  beforeAll(async () => {
    const pair = sharp(await drawProduct('pair', 1));
    photo = await takeIn(
      await (kind === 'on a ground' ? pair.flatten({ background: '#b9c4cc' }) : pair)
        .png()
        .toBuffer(),
    );
    ({ cutout, editState } = await cutOut(photo));
  });

  async function opacities(edits: CutoutEdit[], places = [LEFT_BOTTLE, RIGHT_BOTTLE]) {
    const { data, width, height } = await readRaster(
      sharp(await previewEdits(photo, editState, edits)),
    );
    return places.map(
      ({ x, y }) => data[(Math.floor(y * height) * width + Math.floor(x * width)) * 4 + 3],
    );
  }

  it('are unchanged by no edits', async () => {
    expect(await opacities([], [LEFT_BOTTLE, RIGHT_BOTTLE, CORNER])).toEqual([255, 255, 0]);
    expect((await applyEdits(photo, editState, [])).shape).toEqual(cutout.shape);
  });

  it('lose one to a tap, with no ghost of its edge', async () => {
    const edits = [tap(false, RIGHT_BOTTLE)];
    expect(await opacities(edits)).toEqual([255, 0]);
    const { shape } = await applyEdits(photo, editState, edits);
    expect(Math.abs(shape.width - 304)).toBeLessThan(6);
    expect(Math.abs(shape.height - cutout.shape.height)).toBeLessThan(3);
  });

  it('get it back from another tap, or from undoing', async () => {
    const edits = [tap(false, RIGHT_BOTTLE), tap(true, RIGHT_BOTTLE)];
    expect(await opacities(edits)).toEqual([255, 255]);
    expect(await opacities(edits.slice(0, 1))).toEqual([255, 0]);
    expect(await opacities([tap(false, LEFT_BOTTLE)])).toEqual([0, 255]);
    expect(
      Math.abs((await applyEdits(photo, editState, edits)).shape.width - cutout.shape.width),
    ).toBeLessThan(4);
  });

  it('follow the brush along its whole path, and no further than its radius', async () => {
    const stroke = brush(false, 0.01, { x: 0.1, y: 0.4 }, { x: 0.9, y: 0.4 });
    const beside = { x: 0.28, y: 0.413 };
    expect(await opacities([stroke], [LEFT_BOTTLE, RIGHT_BOTTLE, beside])).toEqual([0, 0, 255]);
    expect(await opacities([stroke, brush(true, 0.01, LEFT_BOTTLE)])).toEqual([255, 0]);
  });

  it('cannot be rubbed out altogether', async () => {
    const rows = [0.15, 0.5, 0.85].map((y) => brush(false, 0.2, { x: 0, y }, { x: 1, y }));
    await expect(applyEdits(photo, editState, rows)).rejects.toThrow(/Undo/);
  });

  it.runIf(kind === 'on a ground')('grow to take in a stroke far from them', async () => {
    const { shape } = await applyEdits(photo, editState, [brush(true, 0.02, CORNER)]);
    expect(shape.width - cutout.shape.width).toBeGreaterThan(110);
  });
});

it('takes away a prop that touches the product, and none of the product', async () => {
  const bottle = await drawProduct('label', 1, '#e8d9a8');
  const stone = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">
    <ellipse cx="760" cy="830" rx="190" ry="130" fill="#8d8778" stroke="#6f6a5e" stroke-width="6"/></svg>`;
  const both = sharp(Buffer.from(stone)).composite([{ input: bottle }]);
  const photo = await takeIn(await both.png().toBuffer());
  const { editState } = await cutOut(photo);

  const preview = await previewEdits(photo, editState, [tap(false, { x: 0.82, y: 0.83 })]);
  const [left, alone] = await Promise.all([preview, bottle].map((png) => readRaster(sharp(png))));
  expect(compareAlpha(alphaOf(left).data, alphaOf(alone).data).overlap).toBeGreaterThan(0.97);
});
