import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colours, MIN_TOUCH, radii } from '@/theme';

import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  selected?: boolean;
}

export function IconButton({ icon: Icon, ...button }: IconButtonProps) {
  return (
    <Touchable {...button} style={[styles.button, button.selected && styles.selected]}>
      <Icon size={21} color={button.selected ? colours.accent : colours.body} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH,
    height: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.selectionEdge, backgroundColor: colours.selectionTint },
});
