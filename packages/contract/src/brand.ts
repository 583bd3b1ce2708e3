import { z } from 'zod';

import { typedLine, typedText } from './text';

export const brandFonts = ['Arimo', 'Playfair Display', 'Montserrat', 'Oswald'] as const;
export const brandFontSchema = z.enum(brandFonts);
export type BrandFont = z.infer<typeof brandFontSchema>;

export const brandLimits = { name: 60, toneWords: 8, toneWord: 30, colours: 5, visualNotes: 500 };

export const hexColourSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((text) => `#${text.replace(/^#/, '').replace(/^(.)(.)(.)$/, '$1$1$2$2$3$3')}`)
  .regex(/^#[0-9a-f]{6}$/, 'Give a colour as six hex digits, such as #1e9bff.');

export const brandSchema = z.object({
  name: typedLine('The brand name', brandLimits.name).default(''),
  toneWords: z
    .array(typedLine('A tone word', brandLimits.toneWord))
    .max(brandLimits.toneWords, `Give at most ${brandLimits.toneWords} tone words.`)
    .default([]),
  colours: z
    .array(hexColourSchema)
    .max(brandLimits.colours, `Choose at most ${brandLimits.colours} colours.`)
    .default([]),
  visualNotes: typedText('Visual notes', brandLimits.visualNotes).default(''),
  fontFamily: brandFontSchema.default('Arimo'),
});
export type Brand = z.infer<typeof brandSchema>;

export const neutralBrand: Brand = brandSchema.parse({});
