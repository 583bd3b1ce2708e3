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
  /** A bare icon, for the corner of a card. */
  quiet?: boolean;
}

export function IconButton({ icon: Icon, quiet, ...button }: IconButtonProps) {
  const restingInk = quiet ? colours.link : colours.body;
  return (
    <Touchable
      {...button}
      style={[styles.button, quiet && styles.quiet, button.selected && styles.selected]}
    >
      <Icon size={quiet ? 18 : 21} color={button.selected ? colours.accent : restingInk} />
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
  quiet: { borderColor: 'transparent', backgroundColor: 'transparent' },
  selected: { borderColor: colours.selectionEdge, backgroundColor: colours.selectionTint },
});
