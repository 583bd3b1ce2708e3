import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Pill, type ChoiceProps } from './pills';

/** A few pills that share one line equally, and wrap only when the text is very large. */
export function Segmented<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.row}>
      {props.options.map(({ value, label, icon }) => (
        <Pill
          key={value}
          role="radio"
          label={label}
          icon={icon}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
          style={styles.share}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, paddingHorizontal: space.sm },
});
