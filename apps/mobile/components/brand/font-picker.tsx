import { StyleSheet, View } from 'react-native';

import { brandFonts, type BrandFont } from '#contract';
import { Columns } from '@/components/ui/columns';
import { OptionCard } from '@/components/ui/option-card';
import { Text } from '@/components/ui/text';
import { brandFaces, space } from '@/theme';

interface FontPickerProps {
  value: BrandFont;
  onChange: (font: BrandFont) => void;
}

export function FontPicker({ value, onChange }: FontPickerProps) {
  return (
    <Columns count={2}>
      {brandFonts.map((font) => (
        <OptionCard
          key={font}
          label={font}
          selected={font === value}
          pictureRatio={2.6}
          onPress={() => onChange(font)}
        >
          <View style={styles.sample}>
            <Text
              variant="title"
              centred
              numberOfLines={1}
              allowFontScaling={false}
              style={{ fontFamily: brandFaces[font], lineHeight: 32 }}
            >
              Abc
            </Text>
          </View>
        </OptionCard>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  sample: { flex: 1, justifyContent: 'center', paddingHorizontal: space.md },
});
