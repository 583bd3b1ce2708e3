import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import type { CutoutEdit } from '#contract';

import { takeIn } from '../../intake/take-in';
import { readRaster } from '../../pixels/raster';
import type { Cutout, StoredPhoto } from '../../types';
import { cutOut } from '../cut-out';
import { drawProduct } from '../testing/drawn-products';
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
