import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { colours } from '@/theme';

/** The usual sign of transparency, in a grey that shows both black and white products. */
export function Chequer() {
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={20} height={20} patternUnits="userSpaceOnUse">
          <Path d="M0 0h10v20h10V10H0z" fill={colours.line} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={colours.chequer} />
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
