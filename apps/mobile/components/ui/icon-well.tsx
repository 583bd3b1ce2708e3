import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colours, tint } from '@/theme';

interface IconWellProps {
  icon: LucideIcon;
  /** Six-digit hex. */
  colour?: string;
  size?: number;
}

export function IconWell({ icon: Icon, colour = colours.accent, size = 64 }: IconWellProps) {
  const well = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: tint(colour, 0.08),
    borderColor: tint(colour, 0.2),
  };
  return (
    <View style={[styles.well, well]}>
      <Icon size={size * 0.46} strokeWidth={1.6} color={colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
