import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { colours, textScales, type, type ColourName } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof type;
  colour?: ColourName;
  centred?: boolean;
}

/** How far the system's text size may enlarge the text inside. */
export const TextScaleLimit = createContext(textScales.content);

export function Text({ variant = 'body', colour, centred, style, children, ...rest }: TextProps) {
  const limit = use(TextScaleLimit);
  const isLarge = type[variant].fontSize >= type.title.fontSize;
  return (
    <PaperText
      maxFontSizeMultiplier={isLarge ? Math.min(limit, textScales.titles) : limit}
      // The first level is the screen's own title.
      aria-level={rest.role === 'heading' ? 2 : undefined}
      style={[
        styles.text,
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

/** Read out when it appears or changes. A browser does that for the role; a phone must be told. */
export function SpokenText({ children, ...text }: TextProps & { children: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text role="alert" {...text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Otherwise a browser lets one long word widen its row.
  text: { minWidth: 0, maxWidth: '100%' },
});
