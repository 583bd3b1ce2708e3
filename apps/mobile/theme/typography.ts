import type { TextStyle } from 'react-native';

import type { BrandFont } from '#contract';

import { colours } from './colours';

export const fonts = {
  regular: 'Arimo_400Regular',
  bold: 'Arimo_700Bold',
  script: 'Sacramento_400Regular',
} as const;

/** Each brand font's bold face, which is all that an ad card uses. */
export const brandFaces: Record<BrandFont, string> = {
  Arimo: fonts.bold,
  'Playfair Display': 'PlayfairDisplay_700Bold',
  Montserrat: 'Montserrat_700Bold',
  Oswald: 'Oswald_700Bold',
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

/** The most that text grows with the system's setting. What cannot scroll grows least. */
export const textScales = { content: 2, titles: 1.5, fixed: 1.2 };
