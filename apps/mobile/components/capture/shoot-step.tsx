import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Footer } from '@/components/layout/footer';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice } from '@/components/ui/notice';
import { EmptyState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCamera, type Camera } from '@/hooks/use-camera';
import { useNewProduct } from '@/store/new-product';
import { colours, MIN_TOUCH, radii, space } from '@/theme';
import type { LocalFile } from '@/utils/device/local-file';
import { interruptedPick, pickPhoto } from '@/utils/device/photos';
import { wholeOf } from '@/utils/photo/crop';
import { openPhoto, type Photo } from '@/utils/photo/intake';

import { CornerMark, corners } from './corner-mark';
import { StepFrame } from './step-frame';

const GALLERY = 'Choose from gallery';

function carryOnWith(photo: Photo): void {
  useNewProduct.setState({ photo, crop: photo.size && wholeOf(photo.size) });
  router.push(photo.size ? '/capture/crop' : '/capture/name');
}

export function ShootStep() {
  const camera = useCamera();
  const [reading, setReading] = useState(false);
  const { mutate: open, ...opening } = useMutation({
    mutationFn: async (source: Promise<LocalFile | null>) => {
      const file = await source;
      setReading(file !== null);
      return file && openPhoto(file);
    },
    onSuccess: (photo) => photo && carryOnWith(photo),
    onSettled: () => setReading(false),
  });
  useEffect(() => open(interruptedPick()), [open]);

  // A browser opens its picker only from within the tap itself.
  const fromGallery = () => open(pickPhoto());
  const galleryOnly = camera.state === 'denied' || camera.state === 'missing';

  const footer = (
    <Footer>
      <ErrorNotice error={opening.error} />
      {galleryOnly ? (
        <Button label={GALLERY} icon={Images} onPress={fromGallery} />
      ) : (
        <View style={styles.controls}>
          <IconButton icon={Images} label={GALLERY} onPress={fromGallery} />
          <Touchable
            label="Take photo"
            disabled={camera.state === 'starting' || (camera.state === 'live' && opening.isPending)}
            onPress={() => open(camera.take())}
            style={styles.shutter}
          >
            <View style={styles.shutterCore} />
          </Touchable>
          <View style={styles.counterweight} />
        </View>
      )}
    </Footer>
  );

  return (
    <StepFrame step={1} title="New" script="product" scroll={false} footer={footer}>
      <View style={styles.finder}>
        {!galleryOnly && camera.view}
        {reading ? <LoadingState label="Opening the photo…" /> : <CameraState camera={camera} />}
      </View>
      <Text variant="small" centred style={styles.advice}>
        Show the whole product, in soft light.
      </Text>
    </StepFrame>
  );
}

function CameraState({ camera: { state, openSettings } }: { camera: Camera }) {
  switch (state) {
    case 'starting':
      return <LoadingState label="Starting the camera…" />;
    case 'live':
      return (
        <View style={styles.guide}>
          {corners.map((corner) => (
            <CornerMark key={corner.name} corner={corner} />
          ))}
        </View>
      );
    case 'system':
      return (
        <EmptyState
          icon={CameraIcon}
          title="Ready when you are"
          message="The shutter opens your phone's camera. You can also choose from the gallery."
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon={CameraOff}
          title="Camera access is off"
          message={`Choose a photo from your gallery, or allow the camera in ${openSettings ? 'Settings' : "your browser's site settings"}.`}
          action={openSettings && { label: 'Open settings', onPress: openSettings }}
        />
      );
    case 'missing':
      return (
        <EmptyState
          icon={CameraOff}
          title="No camera found"
          message="Choose a photo from your gallery instead."
        />
      );
  }
}

const styles = StyleSheet.create({
  finder: {
    flex: 1,
    marginHorizontal: space.gutter,
    marginTop: space.lg,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.black,
    overflow: 'hidden',
  },
  guide: { flex: 1, margin: space.section, pointerEvents: 'none' },
  advice: { padding: space.md },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  counterweight: { width: MIN_TOUCH },
  shutter: {
    width: 76,
    height: 76,
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colours.accent,
  },
  shutterCore: { flex: 1, borderRadius: radii.pill, backgroundColor: colours.title },
});
