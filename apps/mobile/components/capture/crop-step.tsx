import { Redirect, router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Box } from '#contract';
import { Footer } from '@/components/layout/footer';
import { Button } from '@/components/ui/button';
import { PillGroup } from '@/components/ui/pills';
import { Text } from '@/components/ui/text';
import { useNewProduct } from '@/store/new-product';
import { space } from '@/theme';
import { centredCrop, isLargeEnough, wholeOf } from '@/utils/photo/crop';

import { Cropper } from './cropper';
import { StepFrame } from './step-frame';

export function CropStep() {
  const draft = useNewProduct();
  const { crop } = draft;
  // A reloaded page has lost its photo.
  if (!draft.photo?.size || !crop) return <Redirect href="/capture" />;

  const { uri, size: photo } = draft.photo;
  const onChange = (changed: Box) => useNewProduct.setState({ crop: changed });
  // These also let a seller who cannot drag make a crop.
  const presets = [
    { label: 'Whole photo', box: wholeOf(photo) },
    { label: 'Square', box: centredCrop(photo, { width: 1, height: 1 }) },
    { label: 'Portrait', box: centredCrop(photo, { width: 4, height: 5 }) },
  ].filter(({ box }) => isLargeEnough(box));
  const current = presets.find(({ box }) => box.width === crop.width && box.height === crop.height);

  const footer = (
    <Footer>
      <Button label="Continue" onPress={() => router.push('/capture/name')} />
    </Footer>
  );
  return (
    <StepFrame step={2} title="Crop" script="photo" scroll={false} footer={footer}>
      <Cropper uri={uri} photo={photo} crop={crop} onChange={onChange} />
      <View style={styles.below}>
        <Text variant="small" centred>
          Drag the corners. Leave a little room all round.
        </Text>
        <PillGroup
          fill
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
