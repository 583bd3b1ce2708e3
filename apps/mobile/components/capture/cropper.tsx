import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { fitInto, type Box, type Point, type Size } from '#contract';
import { useSize } from '@/hooks/use-size';
import { colours, space } from '@/theme';
import { dragCorner, moveCrop, wholeOf, type Corner } from '@/utils/photo/crop';

import { CornerMark, corners } from './corner-mark';
import { CroppedPhoto } from './cropped-photo';

interface CropperProps {
  uri: string;
  photo: Size;
  crop: Box;
  onChange: (crop: Box) => void;
}

/** How near a corner a finger must land to take it, in points. */
const REACH = 44;
/** Room around the photo, so that a corner on its edge can be taken from outside too. */
const MARGIN = space.section;

export function Cropper({ uri, photo, crop, onChange }: CropperProps) {
  const [stage, onLayout] = useSize();
  const held = useRef<{ crop: Box; corner?: Corner; at: Point }>(null);
  const room = stage && { width: stage.width - 2 * MARGIN, height: stage.height - 2 * MARGIN };
  const scale = room ? fitInto(photo, room).width / photo.width : 0;
  const inPhoto = ({ x, y }: Point) => ({ x: (x - MARGIN) / scale, y: (y - MARGIN) / scale });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .withTestId('crop')
    .onBegin((touch) => {
      const at = inPhoto(touch);
      const distanceTo = ({ x, y }: Corner) =>
        Math.hypot(crop.x + x * crop.width - at.x, crop.y + y * crop.height - at.y) * scale;
      const [nearest] = [...corners].sort((a, b) => distanceTo(a) - distanceTo(b));
      held.current = { crop, at, corner: distanceTo(nearest) <= REACH ? nearest : undefined };
    })
    .onUpdate((touch) => {
      if (!held.current) return;
      const { crop: from, corner, at } = held.current;
      const now = inPhoto(touch);
      const by = { x: now.x - at.x, y: now.y - at.y };
      onChange(corner ? dragCorner(from, corner, by, photo) : moveCrop(from, by, photo));
    });

  return (
    <View testID="crop-stage" onLayout={onLayout} style={styles.stage}>
      {scale > 0 && (
        <GestureDetector gesture={drag}>
          <View
            accessible
            role="img"
            aria-label="Your photo. Drag a corner to crop it."
            style={styles.surface}
          >
            <View style={styles.leftOut}>
              <CroppedPhoto uri={uri} photo={photo} crop={wholeOf(photo)} scale={scale} />
            </View>
            <View
              testID="crop-box"
              style={[styles.kept, { left: MARGIN + crop.x * scale, top: MARGIN + crop.y * scale }]}
            >
              <CroppedPhoto uri={uri} photo={photo} crop={crop} scale={scale} />
              <View style={styles.outline} />
              {corners.map((corner) => (
                <CornerMark key={corner.name} corner={corner} />
              ))}
            </View>
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  surface: { position: 'absolute', padding: MARGIN },
  leftOut: { opacity: 0.3 },
  kept: { position: 'absolute' },
  outline: { ...StyleSheet.absoluteFillObject, borderWidth: 1, borderColor: colours.buttonEdge },
});
