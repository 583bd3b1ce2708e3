import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colours } from '@/theme';

export function Haze() {
  // Screens stay mounted under one another, and a browser ignores a gradient in a hidden one.
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={id} cx="50%" cy="12%" r="75%">
          <Stop offset="0" stopColor={colours.haze} />
          <Stop offset="1" stopColor={colours.page} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
