import { colorKit } from 'reanimated-color-picker';

import {
  adCardDraftSchema,
  fitInto,
  missingScript,
  stillSizes,
  type AdCardDraft,
  type AdLayout,
  type Brand,
  type Size,
} from '#contract';

import { fieldErrors } from '@/utils/field-errors';

export type AdDesign = Omit<AdCardDraft, 'assetId'>;

export const adTexts = ['headline', 'badge', 'cta'] as const;
export const cardWidths = { min: 0.3, max: 1 };

const PAPER = '#ffffff';
const INK = '#16161a';
const RED = '#cf3a24';
const houseColours = [PAPER, INK, '#f3e9dc', RED, '#f2b705', '#1f6f54'];

/** Below this a button would not stand out from its card. */
const LEAST_ACCENT_CONTRAST = 1.4;

export function colourChoices(brand: Brand, current: string): string[] {
  return [...new Set([...brand.colours, ...houseColours, current])];
}

/** Black or white, whichever reads better on `ground`. */
export function inkOn(ground: string): string {
  return colorKit.contrastRatio(ground, PAPER) >= colorKit.contrastRatio(ground, INK) ? PAPER : INK;
}

export function visibleAccent({ cardColour, accentColour }: AdLayout): string {
  const standsOut = colorKit.contrastRatio(cardColour, accentColour) >= LEAST_ACCENT_CONTRAST;
  return standsOut ? accentColour : inkOn(cardColour);
}

/** The card starts at the bottom, which in a Studio picture is empty ground. */
export function startingDesign(productName: string, brand: Brand): AdDesign {
  return {
    headline: productName,
    badge: '',
    cta: 'Shop now',
    layout: {
      x: 0,
      y: 1,
      width: 0.5,
      fontFamily: brand.fontFamily,
      cardColour: brand.colours[1] ?? PAPER,
      accentColour: brand.colours[0] ?? RED,
    },
  };
}

/** The same on every screen: the picture's shape, with a still's long side. */
export function exportSize(picture: Size): Size {
  const still = Object.values(stillSizes).find(
    (size) => size.width * picture.height === size.height * picture.width,
  );
  const { width, height } = still ?? fitInto(picture, stillSizes['1:1']);
  return { width: Math.round(width), height: Math.round(height) };
}

/** The design made ready to export, or what stops it. */
export function checkDesign(design: AdDesign, assetId: string) {
  const parsed = adCardDraftSchema.safeParse({ ...design, assetId });
  const errors = fieldErrors(parsed.error);
  for (const name of adTexts)
    errors[name] ??= missingScript(design[name], design.layout.fontFamily);

  const blank = adTexts.every((name) => design[name].trim() === '');
  const problem = blank
    ? 'Add a headline, a badge or a call to action.'
    : Object.values(errors).find(Boolean);
  return { draft: problem ? undefined : parsed.data, errors, problem };
}
