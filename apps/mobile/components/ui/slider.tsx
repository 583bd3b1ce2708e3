import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Text } from './text';
import { Track, type TrackProps } from './track';

interface SliderProps extends Omit<TrackProps, 'valueText'> {
  format?: (value: number) => string;
}

export function Slider({ format = String, ...track }: SliderProps) {
  const valueText = format(track.value);
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {track.label}
      </Text>
      <Track {...track} valueText={valueText} />
      <Text variant="small" colour="body" style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { minWidth: 52 },
  value: { minWidth: 44, textAlign: 'right' },
});
