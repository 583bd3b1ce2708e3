import { StyleSheet, View } from 'react-native';

import { colours, glow, MIN_TOUCH, space } from '@/theme';

import type { ChoiceProps } from './pills';
import { Text } from './text';
import { Touchable } from './touchable';

/** Switches what a screen shows. It goes last in the screen's pinned part. */
export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text
              variant="strong"
              colour={selected ? 'title' : 'label'}
              centred
              style={selected && glow}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: space.gutter },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colours.line,
  },
  selected: { borderBottomColor: colours.accent },
});
