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

export type AdShape = NonNullable<AdLayout['shape']>;

export const adTexts = ['headline', 'badge', 'cta'] as const;
export const cardWidths = { min: 0.3, max: 1 };
const startingWidths: Record<AdShape, number> = { banner: 1, card: 0.45, lettering: 0.8 };

const PAPER = '#ffffff';
const INK = '#16161a';
const RED = '#cf3a24';
const houseColours: Record<string, string> = {
  [PAPER]: 'white',
  [INK]: 'black',
  '#f3e9dc': 'cream',
  [RED]: 'red',
  '#f2b705': 'yellow',
  '#1f6f54': 'green',
};

/** Below this a button would not stand out from its card. */
const LEAST_ACCENT_CONTRAST = 1.4;

export function colourChoices(brand: Brand, current: string): string[] {
  return [...new Set([...brand.colours, ...Object.keys(houseColours), current])];
}

export function colourName(colour: string): string {
  return houseColours[colour] ?? colour;
}

export function shapeOf(layout: AdLayout): AdShape {
  return layout.shape ?? 'card';
}

/** Black or white, whichever reads better on `ground`. */
export function inkOn(ground: string): string {
  return colorKit.contrastRatio(ground, PAPER) >= colorKit.contrastRatio(ground, INK) ? PAPER : INK;
}

export function visibleAccent(layout: AdLayout): string {
  const { cardColour, accentColour } = layout;
  if (shapeOf(layout) === 'lettering') return accentColour;
  const standsOut = colorKit.contrastRatio(cardColour, accentColour) >= LEAST_ACCENT_CONTRAST;
  return standsOut ? accentColour : inkOn(cardColour);
}

/** What is known of the picture under the card. */
export interface Setting {
  /** The shares of its height that are free of the product. */
  above: number;
  below: number;
  /** The backdrop's colour. */
  ground: string;
}

/** For a photo or a pose, where the top holds the face. */
export const unknownSetting: Setting = { above: 0, below: 1, ground: INK };
/** A banner takes about this share of a picture's height. */
const BANNER_ROOM = 0.17;

/** A shape's first place, size and colours: clear of the product wherever the picture has room. */
export function startingLayout(
  shape: AdShape,
  brand: Brand,
  { above, below, ground }: Setting,
): AdLayout {
  const prefersTop = shape !== 'banner' || below < BANNER_ROOM;
  return {
    shape,
    x: 0,
    y: prefersTop && above > below ? 0 : 1,
    width: startingWidths[shape],
    fontFamily: brand.fontFamily,
    cardColour: shape === 'lettering' ? inkOn(ground) : (brand.colours[1] ?? PAPER),
    accentColour: brand.colours[0] ?? RED,
  };
}

export function startingDesign(
  productName: string,
  brand: Brand,
  setting = unknownSetting,
): AdDesign {
  return {
    headline: productName,
    badge: '',
    cta: 'Shop now',
    layout: startingLayout('banner', brand, setting),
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
