import { StyleSheet, View } from 'react-native';

import { colours, radii, space } from '@/theme';

/** `step` counts from 1. */
export function StepDots({ step, count }: { step: number; count: number }) {
  return (
    <View accessible role="img" aria-label={`Step ${step} of ${count}`} style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index + 1 === step && styles.current]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colours.secondary },
  current: { width: 28, height: 8, backgroundColor: colours.title },
});
