import { StyleSheet, View } from 'react-native';

import { Footer } from '@/components/layout/footer';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { space } from '@/theme';
import { centredCrop, isLargeEnough, wholeOf } from '@/utils/photo/crop';

import { Cropper, type CropperProps } from './cropper';
import { StepFrame } from './step-frame';

interface CropStepProps extends CropperProps {
  onBack: () => void;
  onDone: () => void;
}

export function CropStep({ onBack, onDone, ...cropper }: CropStepProps) {
  const { photo, crop, onChange } = cropper;
  // These also let a seller who cannot drag make a crop.
  const presets = [
    { label: 'Whole photo', box: wholeOf(photo) },
    { label: 'Square', box: centredCrop(photo, { width: 1, height: 1 }) },
    { label: 'Portrait', box: centredCrop(photo, { width: 4, height: 5 }) },
  ].filter(({ box }) => isLargeEnough(box));
  const current = presets.find(({ box }) => box.width === crop.width && box.height === crop.height);

  const footer = (
    <Footer>
      <Button label="Continue" onPress={onDone} />
    </Footer>
  );
  return (
    <StepFrame step={2} title="Crop" script="photo" scroll={false} onBack={onBack} footer={footer}>
      <Cropper {...cropper} />
      <View style={styles.below}>
        <Text variant="small" centred>
          Drag the corners. Leave a little room all round.
        </Text>
        <Segmented
          label="Crop shape"
          options={presets.map(({ label }) => ({ value: label, label }))}
          value={current?.label}
          onChange={(label) => onChange(presets.find((one) => one.label === label)?.box ?? crop)}
        />
      </View>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  below: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.lg },
});
