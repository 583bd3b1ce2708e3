import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colours, radii, space } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  icon?: LucideIcon;
  /** A colour, or several in stripes, shown as a dot before the label. */
  dot?: string | string[];
  role?: 'radio' | 'checkbox' | 'button';
  style?: StyleProp<ViewStyle>;
}

function Dot({ stripes }: { stripes: string[] }) {
  return (
    <View style={styles.dot}>
      {stripes.map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.stripe, { backgroundColor }]} />
      ))}
    </View>
  );
}

export function Pill({ icon, dot, style, ...pill }: PillProps) {
  const Icon = pill.role === 'checkbox' && pill.selected && !dot ? Check : icon;
  const isChoice = pill.role === 'radio' || pill.role === 'checkbox';
  const restingInk = isChoice ? 'label' : 'body';
  return (
    <Touchable {...pill} style={[styles.pill, pill.selected && styles.selected, style]}>
      {!!dot && <Dot stripes={[dot].flat()} />}
      {Icon && <Icon size={16} color={pill.selected ? colours.accent : colours[restingInk]} />}
      <Text variant="label" colour={pill.selected ? 'title' : restingInk} style={styles.label}>
        {pill.label}
      </Text>
    </Touchable>
  );
}

export function PillRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface PillGroupProps<Value> extends ChoiceProps<Value> {
  /** The pills grow to fill their line. */
  fill?: boolean;
}

export function PillGroup<Value extends string | number>(props: PillGroupProps<Value>) {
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
          style={props.fill && styles.share}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 44,
    minWidth: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.selection, backgroundColor: colours.selectionTint },
  dot: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colours.lineStrong,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  stripe: { flex: 1 },
  label: { flexShrink: 1, fontSize: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, paddingHorizontal: space.sm },
});
