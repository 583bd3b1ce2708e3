import { StyleSheet, View } from 'react-native';

import { colours, radii } from '@/theme';

import { Touchable } from './touchable';

interface SwatchProps {
  colour: string;
  label: string;
  role?: 'radio' | 'button';
  selected?: boolean;
  onPress: () => void;
}

export function Swatch({ colour, ...choice }: SwatchProps) {
  return (
    <Touchable role="radio" {...choice} style={[styles.ring, choice.selected && styles.selected]}>
      <View style={[styles.disc, { backgroundColor: colour }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 44,
    height: 44,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.accent },
  disc: { flex: 1, borderRadius: radii.pill, borderWidth: 1, borderColor: colours.lineStrong },
});
