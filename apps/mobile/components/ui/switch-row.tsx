import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow } from './list-row';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Keeps a browser's own checkbox out of the Tab order. */
const inert = { inert: true };

/** The whole row is the switch, since the drawn one is too small for a thumb. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const drawn = (
    <View aria-hidden {...inert} style={{ pointerEvents: 'none' }}>
      <Switch value={value} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      label={label}
      hint={hint}
      selected={value}
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} subtitle={hint} trailing={drawn} />
    </Touchable>
  );
}
