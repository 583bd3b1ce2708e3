import { StyleSheet, View } from 'react-native';

import { colours, fonts, radii, space, textScales, tint, toneColours, type Tone } from '@/theme';

import { Text } from './text';

export function Badge({ label, tone = 'info' }: { label: string; tone?: Tone }) {
  const colour = toneColours[tone];
  return (
    <View style={[styles.badge, { borderColor: tint(colour, 0.4) }]}>
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={textScales.fixed}
        style={{ color: colour, fontFamily: fonts.bold }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colours.bar,
  },
});
