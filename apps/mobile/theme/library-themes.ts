import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colours } from './colours';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colours.selection,
    onPrimary: colours.onBright,
    background: colours.page,
    surface: colours.card,
    surfaceVariant: colours.raised,
    onSurface: colours.body,
    onSurfaceVariant: colours.label,
    outlineVariant: colours.line,
    error: colours.error,
    backdrop: colours.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colours.page, card: colours.card },
};
