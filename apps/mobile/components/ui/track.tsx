import NativeSlider from '@react-native-community/slider';

import { colours } from '@/theme';

export interface TrackProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Track({ label, value, valueText, min, max, step, onChange }: TrackProps) {
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colours.selection}
      maximumTrackTintColor={colours.lineStrong}
      thumbTintColor={colours.title}
      style={{ flex: 1, height: 44 }}
    />
  );
}
