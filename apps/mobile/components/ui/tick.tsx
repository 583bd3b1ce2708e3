import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colours, radii, space, textScales } from '@/theme';

import { Text } from './text';

/** The corner badge of a chosen card: a tick, or its place in the order. */
export function Tick({ number }: { number?: number }) {
  return (
    <View style={styles.tick}>
      {number === undefined ? (
        <Check size={14} strokeWidth={3} color={colours.onBright} />
      ) : (
        <Text variant="label" colour="onBright" maxFontSizeMultiplier={textScales.fixed}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.accent,
  },
});
