import type { TextStyle } from 'react-native';

import type { BrandFont } from '#contract';

import { colours } from './colours';

export const fonts = {
  regular: 'Arimo_400Regular',
  bold: 'Arimo_700Bold',
  script: 'Sacramento_400Regular',
} as const;

export const brandFontFiles: Record<BrandFont, { regular: string; bold: string }> = {
  Arimo: { regular: fonts.regular, bold: fonts.bold },
  'Playfair Display': { regular: 'PlayfairDisplay_400Regular', bold: 'PlayfairDisplay_700Bold' },
  Montserrat: { regular: 'Montserrat_400Regular', bold: 'Montserrat_700Bold' },
  Oswald: { regular: 'Oswald_400Regular', bold: 'Oswald_700Bold' },
};

export const glow = {
  textShadowColor: colours.accent,
  textShadowOffset: { width: 0, height: 0 },
  textShadowRadius: 3,
} satisfies TextStyle;

function face(fontFamily: string, fontSize: number, lineHeight: number, color: string) {
  return { fontFamily, fontSize, lineHeight, color, letterSpacing: 0 };
}

export const type = {
  display: face(fonts.bold, 32, 40, colours.title),
  heading: face(fonts.bold, 24, 32, colours.title),
  title: face(fonts.bold, 20, 26, colours.title),
  body: face(fonts.regular, 16, 24, colours.body),
  strong: face(fonts.bold, 15, 22, colours.title),
  small: face(fonts.regular, 14, 20, colours.label),
  caption: face(fonts.regular, 12, 16, colours.label),
  label: face(fonts.bold, 13, 18, colours.label),
  section: {
    ...face(fonts.bold, 12, 18, colours.label),
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  caps: {
    ...face(fonts.bold, 14, 22, colours.label),
    letterSpacing: 3,
    textTransform: 'uppercase',
  },
  script: { ...face(fonts.script, 32, 48, colours.title), ...glow },
} satisfies Record<string, TextStyle>;
