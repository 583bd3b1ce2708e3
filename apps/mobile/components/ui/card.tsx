import { StyleSheet, View, type ViewProps } from 'react-native';

import { colours, radii, space } from '@/theme';

export const slate = {
  borderWidth: 1,
  borderColor: colours.line,
  backgroundColor: colours.card,
} as const;

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { ...slate, gap: space.md, padding: space.lg, borderRadius: radii.card },
});
