import { StyleSheet, View } from 'react-native';

import { aspectRatios, fitInto, stillSizes, type AspectRatio } from '#contract';
import { slate } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colours, MIN_TOUCH, radii, space } from '@/theme';

interface RatioPickerProps {
  value: AspectRatio;
  onChange: (ratio: AspectRatio) => void;
}

const OUTLINE_ROOM = { width: 18, height: 18 };

/** A column beside the preview, which leaves the space under it to the backdrops. */
export function RatioPicker({ value, onChange }: RatioPickerProps) {
  return (
    <View role="radiogroup" aria-label="Aspect ratio" style={styles.column}>
      {aspectRatios.map((ratio) => {
        const selected = ratio === value;
        const borderColor = selected ? colours.accent : colours.label;
        return (
          <Touchable
            key={ratio}
            role="radio"
            label={ratio}
            selected={selected}
            onPress={() => onChange(ratio)}
            style={[styles.ratio, selected && styles.selected]}
          >
            <View
              style={[styles.outline, fitInto(stillSizes[ratio], OUTLINE_ROOM), { borderColor }]}
            />
            <Text variant="caption" colour={selected ? 'title' : 'label'}>
              {ratio}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center', gap: 6 },
  ratio: {
    ...slate,
    width: MIN_TOUCH,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.control,
  },
  selected: { borderColor: colours.selection, backgroundColor: colours.selectionTint },
  outline: { borderWidth: 1.5, borderRadius: 3 },
});
