import { Switch } from 'react-native-paper';

import { ListRow } from './list-row';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
        <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} />
      }
    />
  );
}
