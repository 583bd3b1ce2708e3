import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { coverToast, useToast } from '@/store/toast';
import { colours, space } from '@/theme';

import { Text } from './text';

/** An overlay is a window above the app, so it shows the toast in place of the root. */
export function Toast({ overOverlay = false }: { overOverlay?: boolean }) {
  const { message, overlays } = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => (overOverlay ? coverToast() : undefined), [overOverlay]);
  const isOnTop = overOverlay || overlays === 0;

  return (
    <View role="status" style={[styles.place, { top: top + space.md }]}>
      {message !== null && isOnTop && (
        <Animated.View key={message} entering={FadeIn} style={styles.toast}>
          <Text variant="strong" centred>
            {message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    minWidth: 200,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: space.sm,
    backgroundColor: colours.toast,
  },
});
