import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, glow, radii, space } from '@/theme';

import { Text } from './text';
import { Tick } from './tick';
import { Touchable } from './touchable';
import { TravellingBorder } from './travelling-border';

export { Columns } from './columns';

interface OptionCardProps {
  label: string;
  caption?: string;
  selected: boolean;
  onPress: () => void;
  /** The picture's width over its height. */
  pictureRatio?: number;
  children?: ReactNode;
}

export function OptionCard({
  caption,
  pictureRatio = 4 / 3,
  children,
  ...choice
}: OptionCardProps) {
  return (
    <Touchable role="radio" {...choice} style={styles.fill}>
      <TravellingBorder active={choice.selected} radius={radii.row} style={styles.fill}>
        {children && (
          <View style={[styles.picture, { aspectRatio: pictureRatio }]}>{children}</View>
        )}
        <View style={styles.strip}>
          <Text
            variant="label"
            colour={choice.selected ? 'title' : 'body'}
            centred
            style={choice.selected && glow}
          >
            {choice.label}
          </Text>
          {!!caption && (
            <Text variant="caption" centred>
              {caption}
            </Text>
          )}
        </View>
        {choice.selected && <Tick />}
      </TravellingBorder>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  picture: { width: '100%', overflow: 'hidden', backgroundColor: colours.raised },
  strip: { flexGrow: 1, justifyContent: 'center', gap: 2, padding: space.sm, minHeight: 38 },
});
