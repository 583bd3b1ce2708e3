import { differenceCiede2000 } from 'culori';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  aspectRatios,
  backdrops,
  cameraAngles,
  layoutStudio,
  neutralMood,
  stillSizes,
} from '#contract';

import { renderBackdrop, renderStudio, studioLayers, type StudioScene } from './studio';
import { decode, drawCutout, sceneOf, stripedBox } from './testing/scenes';

const box = await stripedBox();
const SMALL = { width: 512, height: 512 };
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The set with and without the product's shadows, and where the product is. */
async function shadowsOf(scene: StudioScene) {
  const layout = layoutStudio(scene.cutout.shape, scene.stance, scene.look, SMALL);
  const { backdrop } = await studioLayers(scene, SMALL);
  const empty = await decode(
    await renderBackdrop({ ...scene.look, angle: layout.angle, mood: scene.mood }, SMALL.width),
  );
  const shaded = (x: number, y: number) => {
    const start = (Math.floor(y) * SMALL.width + Math.floor(x)) * 3;
    return [...backdrop.data.subarray(start, start + 3)];
  };
  const lightLeft = (x: number, y: number) => sum(shaded(x, y)) / sum(empty.at(x, y));
  const { x, y, width, height } = layout.product;
  return {
    shaded,
    lightLeft,
    left: x,
    right: x + width,
    top: y,
    bottom: y + height,
    middle: x + width / 2,
  };
}

describe('the product', () => {
  it('is only scaled, whatever the mood of the set', async () => {
    const photo = sharp(new URL('../testing/bottle.jpg', import.meta.url).pathname).resize(
      600,
      800,
    );
    const png = await photo.ensureAlpha().png().toBuffer();
    const cutout = { png, shape: { ...box.shape, width: 600, height: 800 } };
    const mood = { warmth: 1, brightness: -1, tint: '#ff0000', tintFrom: 'reference' } as const;
    const scene = sceneOf(cutout, { backdrop: 'marble' }, mood);
    const { product } = layoutStudio(cutout.shape, scene.stance, scene.look);
    const [width, height] = [Math.round(product.width), Math.round(product.height)];
    const picture = await decode((await renderStudio(scene)).jpeg);
    const scaled = await decode(await sharp(png).resize(width, height, { fit: 'fill' }).toBuffer());

    const difference = differenceCiede2000();
    const colour = ([r, g, b]: number[]) => ({ mode: 'rgb', r: r / 255, g: g / 255, b: b / 255 });
    const errors = [];
    for (let y = 0; y < height; y += 7) {
      for (let x = 0; x < width; x += 7) {
        const placed = picture.at(Math.round(product.x) + x, Math.round(product.y) + y);
        errors.push(difference(colour(placed), colour(scaled.at(x, y))));
      }
    }
    expect(sum(errors) / errors.length).toBeLessThan(1);
  });

  it('turns clockwise about its centre', async () => {
    const look = { angle: 'flatLay', backdrop: 'grey', placement: { rotation: 90 } };
    const picture = await decode((await renderStudio(sceneOf(box, look), 512)).jpeg);
    const [red, , blue] = picture.at(420, 256);
    expect(red).toBeGreaterThan(190);
    expect(blue).toBeLessThan(60);
    expect(sum(picture.at(92, 256))).toBeLessThan(90);
  });

  it('runs off the frame where the photo cut it off', async () => {
    const scene = sceneOf(await stripedBox(['bottom']), {
      backdrop: 'sky',
      placement: { y: -0.4 },
    });
    const picture = await decode((await renderStudio(scene, 512)).jpeg);
    expect(sum(picture.at(256, 511))).toBeLessThan(90);
  });

  it('renders wherever the seller puts it, whatever its shape', async () => {
    const cutouts = [
      box,
      await drawCutout(1, 1, '<rect width="1" height="1"/>'),
      await drawCutout(900, 3, '<rect width="900" height="3"/>', ['top', 'bottom']),
      await drawCutout(2, 900, '<rect width="2" height="900"/>'),
      await drawCutout(300, 300, '<circle cx="150" cy="150" r="150" opacity="0.2"/>'),
    ];
    const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const looks = fc.record({
      backdrop: fc.constantFrom('white', 'navy', 'marble'),
      aspectRatio: fc.constantFrom(...aspectRatios),
      angle: fc.constantFrom(...cameraAngles),
      placement: fc.record({
        x: between(-0.5, 0.5),
        y: between(-0.5, 0.5),
        scale: between(0.3, 2),
        rotation: between(-180, 180),
      }),
    });
    const property = fc.asyncProperty(fc.constantFrom(...cutouts), looks, async (cutout, look) => {
      const size = { width: 200, height: 250 };
      const { backdrop, nearness } = await studioLayers(sceneOf(cutout, look), size);
      // A number that went wrong anywhere would turn the set black.
      const black = backdrop.data.filter((value) => value === 0).length;
      expect(black).toBe(0);
      expect(nearness.every((value) => value > 0)).toBe(true);
    });
    await fc.assert(property, { seed: 3, numRuns: 60 });
  });
});

describe('white', () => {
  it.each(aspectRatios)(
    'is 255 all round a %s picture, with the product at 85%%',
    async (ratio) => {
      const slab = await drawCutout(900, 800, '<rect width="900" height="800" fill="#d00"/>');
      const scene = sceneOf(slab, { aspectRatio: ratio }, { brightness: -1, tint: '#000000' });
      const { at, width, height } = await decode((await renderStudio(scene)).jpeg);
      expect({ width, height }).toEqual(stillSizes[ratio]);

      const columns = Array.from({ length: width }, (_, x) => x);
      const rows = Array.from({ length: height }, (_, y) => y);
      const border = [0, 7].flatMap((inset) => [
        ...columns.flatMap((x) => [at(x, inset), at(x, height - 1 - inset)]),
        ...rows.flatMap((y) => [at(inset, y), at(width - 1 - inset, y)]),
      ]);
      expect(new Set(border.flat())).toEqual(new Set([255]));

      const isProduct = ([red, green]: number[]) => red - green > 100;
      const across = columns.filter((x) => isProduct(at(x, height / 2))).length / width;
      const down = rows.filter((y) => isProduct(at(width / 2, y))).length / height;
      expect(Math.max(across, down)).toBeCloseTo(0.85, 2);
    },
  );
});

describe('shadows', () => {
  it('ground a standing product and fall away from the sun', async () => {
    const { lightLeft, left, right, bottom, middle } = await shadowsOf(
      sceneOf(box, { backdrop: 'grey' }),
    );
    expect(lightLeft(middle, bottom + 0.5)).toBeLessThan(0.7);
    expect(lightLeft(right + 30, bottom - 16)).toBeLessThan(0.85);
    expect(lightLeft(left - 60, bottom - 16)).toBeGreaterThan(0.95);
    expect(lightLeft(20, 20)).toBeCloseTo(1, 1);
  });

  it('hug a product that lies flat', async () => {
    const scene = sceneOf(box, { backdrop: 'grey', angle: 'flatLay' });
    const { lightLeft, left, right } = await shadowsOf(scene);
    expect(lightLeft(right + 4, 256)).toBeLessThan(0.85);
    expect(lightLeft(right + 70, 256)).toBeGreaterThan(0.98);
    expect(lightLeft(left - 20, 256)).toBeGreaterThan(0.97);
  });

  it('reach further from a thick thing laid flat than from a thin one', async () => {
    const scene = sceneOf(box, { backdrop: 'grey', angle: 'flatLay' });
    const thick = await shadowsOf(scene);
    const thin = await shadowsOf({ ...scene, stance: { ...scene.stance, thin: true } });
    expect(thick.lightLeft(thick.right + 25, 300)).toBeLessThan(0.9);
    expect(thin.lightLeft(thin.right + 32, 300)).toBeGreaterThan(0.96);
  });

  it('darken the floor between the legs of a table', async () => {
    const table = await drawCutout(900, 600, '<path d="M0 0H900V600H860V200H40V600H0z"/>');
    const { lightLeft, middle, bottom } = await shadowsOf(sceneOf(table, { backdrop: 'white' }));
    expect(lightLeft(middle, bottom - 20)).toBeLessThan(0.88);
  });

  it('leave no contact mark under a product lifted into the air', async () => {
    const scene = sceneOf(box, { backdrop: 'concrete', placement: { y: -0.3, scale: 0.5 } });
    const { lightLeft, left, bottom } = await shadowsOf(scene);
    expect(lightLeft(left + 10, bottom + 1)).toBeGreaterThan(0.9);
  });

  it('put a bag on its base, not on the chain that trails in front', async () => {
    const bag =
      '<rect x="100" width="700" height="520"/><path d="M0 596H700" stroke="#000" stroke-width="8"/>';
    const scene = sceneOf(await drawCutout(800, 600, bag), { backdrop: 'grey' });
    const { lightLeft, top, bottom, middle } = await shadowsOf(scene);
    expect(lightLeft(middle, top + ((bottom - top) * 520) / 600 + 0.5)).toBeLessThan(0.7);
  });

  it('include a reflection on marble and none on paper', async () => {
    const red = await drawCutout(500, 700, '<rect width="500" height="700" fill="#e00"/>');
    const redness = async (backdrop: string) => {
      const { shaded, middle, bottom } = await shadowsOf(sceneOf(red, { backdrop }));
      const [r, , b] = shaded(middle, bottom + 14);
      return r - b;
    };
    expect(await redness('marble')).toBeGreaterThan(45);
    expect(await redness('grey')).toBeLessThan(5);
  });
});

describe('every backdrop', () => {
  const sets = backdrops.filter(({ group, id }) => group !== 'colour' || id === 'sage');

  it.each(sets.map(({ id }) => id))('%s holds the product at each angle', async (backdrop) => {
    for (const angle of cameraAngles) {
      for (const props of ['shown', 'hidden'] as const) {
        const scene = sceneOf(box, { backdrop, angle }, { props });
        const { lightLeft, middle, bottom } = await shadowsOf(scene);
        expect(lightLeft(middle, bottom + 0.5), `${angle}, props ${props}`).toBeLessThan(0.85);
      }
    }
  });
});

describe('layers', () => {
  it('keep the product apart, and place the wall behind it and the floor in front', async () => {
    const size = { width: 378, height: 672 };
    const { backdrop, subject, nearness } = await studioLayers(
      sceneOf(box, { backdrop: 'wood' }),
      size,
    );
    expect(backdrop).toMatchObject({ ...size, channels: 3 });
    expect(subject.data[3]).toBe(0);
    expect(subject.data[(336 * 378 + 189) * 4 + 3]).toBe(255);
    expect(nearness[50]).toBeLessThan(0.85);
    expect(nearness[Math.round(0.76 * 672)]).toBeCloseTo(1, 1);
    expect(nearness[660]).toBeGreaterThan(1.4);
  });
});

describe('mood', () => {
  const [WALL, FLOOR] = [
    [110, 40],
    [128, 225],
  ] as const;
  const empty = async (backdrop: string, mood: object, colour?: string) => {
    const choice = {
      backdrop,
      colour,
      angle: 'eyeLevel',
      mood: { ...neutralMood, ...mood },
    } as const;
    return decode(await renderBackdrop(choice, 256));
  };
  const blueness = ([red, , blue]: number[]) => blue - red;

  it('paints the wall in the brand colour and leaves the wood', async () => {
    const branded = await empty('wood', { tint: '#1e5ac8', tintFrom: 'brand' });
    expect(blueness(branded.at(...WALL))).toBeGreaterThan(60);
    expect(blueness(branded.at(...FLOOR))).toBeLessThan(-30);
  });

  it('warms, cools and dims a set', async () => {
    const [plain, warm, cold, dim] = await Promise.all(
      [{}, { warmth: 1 }, { warmth: -1 }, { brightness: -1 }].map(async (mood) =>
        (await empty('concrete', mood)).at(...FLOOR),
      ),
    );
    expect(blueness(warm)).toBeLessThan(blueness(plain) - 15);
    expect(blueness(cold)).toBeGreaterThan(blueness(plain) + 15);
    expect(sum(dim)).toBeLessThan(0.8 * sum(plain));
  });

  it('keeps a chosen colour against the brand, but not against a reference', async () => {
    const tint = '#1e5ac8';
    const chosen = (await empty('sand', { tint, tintFrom: 'brand' }, '#c4714f')).at(...FLOOR);
    [0xc4, 0x71, 0x4f].forEach((part, channel) =>
      expect(chosen[channel] / part).toBeCloseTo(1.04, 1),
    );
    const referred = await empty('terracotta', { tint, tintFrom: 'reference' });
    expect(blueness(referred.at(...FLOOR))).toBeGreaterThan(40);
  });

  it('takes the props away on request', async () => {
    const [dressed, bare] = await Promise.all(
      ['shown', 'hidden'].map((props) => empty('wood', { props })),
    );
    const changed = dressed.data.filter((value, at) => Math.abs(value - bare.data[at]) > 40).length;
    expect(changed / dressed.data.length).toBeGreaterThan(0.005);
    expect(changed / dressed.data.length).toBeLessThan(0.15);
  });
});
