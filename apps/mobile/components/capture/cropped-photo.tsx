import { Image, View } from 'react-native';

import type { Box, Size } from '#contract';

interface CroppedPhotoProps {
  uri: string;
  photo: Size;
  crop: Box;
  /** Screen points for each pixel of the photo. */
  scale: number;
}

/** Shows a crop without making it. */
export function CroppedPhoto({ uri, photo, crop, scale }: CroppedPhotoProps) {
  const window = { width: crop.width * scale, height: crop.height * scale };
  const whole = {
    left: -crop.x * scale,
    top: -crop.y * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  };
  return (
    <View style={[window, { overflow: 'hidden', pointerEvents: 'none' }]}>
      <Image source={{ uri }} resizeMethod="resize" style={whole} />
    </View>
  );
}
