import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { backdrops } from './backdrops';
import { aspectRatios, cameraAngles } from './choices';
import { neutralMood } from './mood';
import type { CutoutShape, Stance } from './product';
import { layoutStudio, moodInFrame, studioLookSchema } from './studio-layout';

const shapeOf = (width: number, height: number, more: Partial<CutoutShape> = {}): CutoutShape => ({
  width,
  height,
  footing: new Array(32).fill(1),
  cutEdges: [],
  warmth: 0,
  doubtful: false,
  ...more,
});
const lay = (shape: CutoutShape, look: object = {}, sizeCm = 25, more: Partial<Stance> = {}) =>
  layoutStudio(
    shape,
    { angle: 'eyeLevel', sizeCm, ...more },
    studioLookSchema.parse({ backdrop: 'marble', ...look }),
  );

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const sides = fc.integer({ min: 20, max: 2560 });
const looks = fc.record({
  backdrop: fc.constantFrom(...backdrops.map(({ id }) => id)),
  aspectRatio: fc.constantFrom(...aspectRatios),
  angle: fc.constantFrom(...cameraAngles),
});

describe('studioLookSchema', () => {
  it('offers 13 colours, five concepts and five locations', () => {
    const count = (group: string) =>
      backdrops.filter((backdrop) => backdrop.group === group).length;
    expect(['colour', 'concept', 'location'].map(count)).toEqual([13, 5, 5]);
  });

  it('defaults to a white square, forgives letter case, and lists the ids when it refuses', () => {
    expect(studioLookSchema.parse({})).toEqual({ backdrop: 'white', aspectRatio: '1:1' });
    expect(studioLookSchema.parse({ backdrop: ' Marble ' }).backdrop).toBe('marble');
    expect(() => studioLookSchema.parse({ backdrop: 'moon' })).toThrow(/white, cream/);
  });
});

describe('layoutStudio', () => {
  it('keeps a whole product inside the frame, undistorted', () => {
    const property = fc.property(sides, sides, looks, (width, height, look) => {
      const { product, frame, crop } = lay(shapeOf(width, height), look);
      expect(product.width / product.height).toBeCloseTo(width / height);
      expect(Math.min(product.x, product.y, crop.x, crop.y)).toBeGreaterThanOrEqual(0);
      expect(product.x + product.width).toBeLessThan(frame.width);
      expect(product.y + product.height).toBeLessThan(frame.height);
      expect(Math.max(crop.x + crop.width, crop.y + crop.height)).toBeLessThanOrEqual(1);
      expect(crop.width / crop.height).toBeCloseTo(frame.width / frame.height);
    });
    fc.assert(property, { seed: 1 });
  });

  it('never shows a cut edge, however the seller places the product', () => {
    const edges = fc.subarray(['top', 'right', 'bottom', 'left'] as const, { minLength: 1 });
    const placements = fc.record({
      x: between(-0.5, 0.5),
      y: between(-0.5, 0.5),
      scale: between(0.3, 2),
      rotation: between(-180, 180),
    });
    const property = fc.property(
      sides,
      sides,
      edges,
      looks,
      placements,
      (w, h, cutEdges, look, placement) => {
        const { product, frame, rotation } = lay(shapeOf(w, h, { cutEdges }), {
          ...look,
          placement,
        });
        const outside = {
          left: -product.x,
          top: -product.y,
          right: product.x + product.width - frame.width,
          bottom: product.y + product.height - frame.height,
        };
        expect(rotation).toBe(0);
        for (const edge of cutEdges) expect(outside[edge]).toBeGreaterThan(0);
      },
    );
    fc.assert(property, { seed: 2 });
  });

  it('looks down on a wide product cut off at the top, which would hang in the air', () => {
    expect(lay(shapeOf(1000, 500, { cutEdges: ['top'] })).angle).toBe('above');
    expect(lay(shapeOf(500, 1000, { cutEdges: ['top'] })).angle).toBe('eyeLevel');
  });

  it('hangs a product on cords above the horizon', () => {
    const shape = shapeOf(1000, 700, { cutEdges: ['top'] });
    const { angle, product, frame } = lay(shape, {}, 40, { hangs: true });
    expect(angle).toBe('eyeLevel');
    expect((product.y + product.height) / frame.height).toBeCloseTo(0.64, 1);
  });

  it("keeps a chain's loose ends out of the frame, however it is placed", () => {
    const look = { angle: 'flatLay', placement: { y: 0.4, scale: 0.5, rotation: 90 } };
    const { product, canTurn } = lay(shapeOf(600, 1000), look, 24, { looseEnds: 0.2 });
    expect(product.y + 0.2 * product.height).toBeLessThan(0);
    expect(product.y + 0.25 * product.height).toBeGreaterThan(0);
    expect(product.width / product.height).toBeCloseTo(0.6);
    expect(canTurn).toBe(false);
  });

  it('keeps a notched base out of the frame, and little else', () => {
    const look = { placement: { y: -0.4, scale: 0.5, rotation: 0 } };
    const { product, frame } = lay(shapeOf(600, 1000), look, 12, { hiddenBase: 0.15 });
    expect(product.y + 0.85 * product.height).toBeGreaterThan(frame.height);
    expect(product.y + 0.8 * product.height).toBeLessThan(frame.height);
    expect(product.width / product.height).toBeCloseTo(0.6);
  });

  it('gives a long, low product more of the width', () => {
    const [squat, long] = [800, 400].map((height) => lay(shapeOf(1100, height), {}, 40).product);
    expect(long.width / squat.width).toBeCloseTo(1.15);
  });

  it('stands a range on one baseline at one height, whatever the photos measure', () => {
    const [first, second] = [shapeOf(400, 1000), shapeOf(1100, 2400)].map(
      (shape) => lay(shape).product,
    );
    expect(first.height).toBeCloseTo(second.height);
    expect(first.y).toBeCloseTo(second.y);
  });

  it('brings a deep base forward, so that its back stays on the surface', () => {
    const footing = Array.from({ length: 32 }, (_, column) => 1 - 0.006 * Math.abs(column - 16));
    const [flat, deep] = [{}, { footing }].map((more) => lay(shapeOf(900, 900, more)).product.y);
    expect(deep - flat).toBeGreaterThan(50);
  });

  it('shows a ring smaller than a bag, but still large', () => {
    const [ring, bag] = [2, 40].map((sizeCm) => lay(shapeOf(900, 900), {}, sizeCm).product.height);
    expect(ring / bag).toBeCloseTo(0.7);
  });

  it('keeps a doughnut in scale with the cup in the café', () => {
    const widthOn = (backdrop: string) => lay(shapeOf(900, 900), { backdrop }, 9).product.width;
    expect(widthOn('cafe')).toBeLessThan(0.7 * widthOn('marble'));
  });

  it('warns when the product must be more than doubled', () => {
    expect(lay(shapeOf(300, 400)).tooFewPixels).toBe(true);
    expect(lay(shapeOf(900, 1200)).tooFewPixels).toBe(false);
    expect(lay(shapeOf(900, 1200), { placement: { scale: 2 } }).tooFewPixels).toBe(true);
  });
});

describe('the crop of the plate', () => {
  const box = shapeOf(600, 900);

  it('slides towards the props at 4:5, and leaves them out where it would slice them', () => {
    const onOak = (aspectRatio: string) => lay(box, { backdrop: 'wood', aspectRatio });
    expect(onOak('4:5')).toMatchObject({ crop: { x: expect.closeTo(0) }, holdsProps: true });
    expect(onOak('9:16').crop.x).toBeGreaterThan(0.3);
    expect(moodInFrame(neutralMood, onOak('9:16')).props).toBe('hidden');
    expect(moodInFrame(neutralMood, onOak('1:1')).props).toBe('shown');
    expect(lay(box, { angle: 'flatLay', aspectRatio: '16:9' }).holdsProps).toBe(false);
  });

  it('stays on the middle of the plinth', () => {
    const { crop, holdsProps } = lay(box, { aspectRatio: '4:5' });
    expect(crop.x + crop.width / 2).toBeCloseTo(0.5);
    expect(holdsProps).toBe(false);
  });

  it('shows only ground round a plate seen from above, and the wall behind a jar', () => {
    const footing = Array.from(
      { length: 32 },
      (_, column) => 0.5 + Math.sqrt(1 - (column / 15.5 - 1) ** 2) / 2,
    );
    const topRow = (more: Partial<CutoutShape>) =>
      lay(shapeOf(1000, 800, more), { angle: 'above' }).crop.y;
    expect(topRow({ footing })).toBe(0.4);
    expect(topRow({ cutEdges: ['top'] })).toBe(0.4);
    expect(topRow({})).toBe(0);
  });

  it('comes closer to a ring laid flat', () => {
    const cropFor = (sizeCm: number) => lay(box, { angle: 'flatLay' }, sizeCm).crop.width;
    expect([2, 30].map(cropFor)).toEqual([0.6, 1]);
  });
});
