import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextScaleLimit } from '@/components/ui/text';
import { colours, space, textScales } from '@/theme';

export function Footer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
      <TextScaleLimit value={textScales.fixed}>{children}</TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.line,
    backgroundColor: colours.deep,
  },
});
