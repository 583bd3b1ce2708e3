import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { colours, type, type ColourName } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  colour?: ColourName;
  centred?: boolean;
}

const LARGEST_TEXT_SCALE = 2;

export function Text({ variant = 'body', colour, centred, style, children, ...rest }: TextProps) {
  return (
    <PaperText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[
        type[variant],
        colour && { color: colours[colour] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    >
      {children}
    </PaperText>
  );
}
