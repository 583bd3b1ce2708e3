import { execa } from 'execa';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { brandFonts, neutralBrand } from '#contract';

import { assertPrintable, renderLookbook } from '.';

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#c96' } })
    .jpeg()
    .toBuffer();

async function printedPages(title, fontFamily = 'Arimo') {
  const pdf = await renderLookbook({
    title,
    brand: { ...neutralBrand, name: 'Żuraw & Co', fontFamily },
    cover: await picture(800, 800),
    pages: [
      { image: await picture(450, 800), caption: 'Linen tote' },
      { image: await picture(800, 450), caption: 'Çanta' },
    ],
  });
  const { stdout } = await execa({ input: pdf })`pdftotext - -`;
  return stdout
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '));
}

it('prints a cover and then a page for each picture, in order', async () => {
  expect(await printedPages('Spring')).toEqual([
    expect.stringContaining('Spring'),
    expect.stringContaining('Linen tote'),
    expect.stringContaining('Çanta'),
  ]);
});

it.each(brandFonts)('prints Polish, Turkish, Russian, Greek and markup in %s', async (font) => {
  for (const title of ['Zażółć gęślą', 'İlkbahar şığ', 'Весна 2027', 'Άνοιξη', '<b>Sale</b> (1)']) {
    expect((await printedPages(title, font))[0]).toContain(title);
  }
});

it('shrinks a long title onto the cover instead of cutting it', async () => {
  const title = 'Wide Woven Wares '.repeat(7).trim();
  const pages = await printedPages(title, 'Montserrat');
  expect(pages).toHaveLength(3);
  expect(pages[0]).toContain(title);
});

it.each([
  ['春のコレクション', 'Japanese'],
  ['春季', 'Chinese'],
  ['ربيع', 'Arabic'],
  ['אביב', 'Hebrew'],
  ['Spring 🌸', 'emoji'],
])('names the script of %s, which it cannot print', (title, script) => {
  expect(() => assertPrintable(title, 'Oswald')).toThrow(script);
});
