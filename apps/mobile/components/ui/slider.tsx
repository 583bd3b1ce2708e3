import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { colours, space } from '@/theme';

import { Text } from './text';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  format?: (value: number) => string;
}

export function Slider({ label, value, min, max, step, onChange, format = String }: SliderProps) {
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <NativeSlider
        aria-label={label}
        aria-valuetext={format(value)}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colours.selection}
        maximumTrackTintColor={colours.lineStrong}
        thumbTintColor={colours.title}
        style={styles.track}
      />
      <Text variant="small" colour="body" style={styles.value}>
        {format(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { minWidth: 52 },
  track: { flex: 1, height: 44 },
  value: { minWidth: 44, textAlign: 'right' },
});
