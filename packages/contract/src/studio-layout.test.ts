import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { backdrops } from './backdrops';
import { aspectRatios } from './frames';
import { cameraAngles, type CutoutShape } from './product';
import { layoutStudio, studioLookSchema } from './studio-layout';

const shapeOf = (width: number, height: number, more: Partial<CutoutShape> = {}): CutoutShape => ({
  width,
  height,
  footing: new Array(32).fill(1),
  cutEdges: [],
  warmth: 0,
  doubtful: false,
  ...more,
});
const lay = (shape: CutoutShape, look: object = {}, sizeCm = 25) =>
  layoutStudio(
    shape,
    { angle: 'eyeLevel', sizeCm },
    studioLookSchema.parse({ backdrop: 'marble', ...look }),
  );

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const sides = fc.integer({ min: 20, max: 2560 });
const looks = fc.record({
  backdrop: fc.constantFrom('white', 'marble'),
  aspectRatio: fc.constantFrom(...aspectRatios),
  angle: fc.constantFrom(...cameraAngles),
});

describe('studioLookSchema', () => {
  it('offers 13 colours, five concepts and four locations', () => {
    const count = (group: string) =>
      backdrops.filter((backdrop) => backdrop.group === group).length;
    expect(['colour', 'concept', 'location'].map(count)).toEqual([13, 5, 4]);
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
      expect(crop.y + crop.height).toBeLessThanOrEqual(1);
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
