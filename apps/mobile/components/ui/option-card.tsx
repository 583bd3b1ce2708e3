import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, glow, radii, space, textScales } from '@/theme';

import { Text } from './text';
import { Tick } from './tick';
import { Touchable } from './touchable';
import { TravellingBorder } from './travelling-border';

interface OptionCardProps {
  label: string;

  selected: boolean;
  onPress: () => void;
  /** The picture's width over its height. */
  pictureRatio: number;
  children: ReactNode;
}

export function OptionCard({ pictureRatio, children, ...choice }: OptionCardProps) {
  return (
    <Touchable role="radio" {...choice} style={styles.fill}>
      <TravellingBorder active={choice.selected} radius={radii.row} style={styles.fill}>
        <View style={[styles.picture, { aspectRatio: pictureRatio }]}>{children}</View>
        <View style={styles.strip}>
          <Text
            variant="label"
            colour={choice.selected ? 'title' : 'body'}
            centred
            maxFontSizeMultiplier={textScales.titles}
            style={choice.selected && glow}
          >
            {choice.label}
          </Text>
        </View>
        {choice.selected && <Tick />}
      </TravellingBorder>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  picture: { width: '100%', overflow: 'hidden', backgroundColor: colours.raised },
  strip: { flexGrow: 1, justifyContent: 'center', padding: space.sm, minHeight: 38 },
});
