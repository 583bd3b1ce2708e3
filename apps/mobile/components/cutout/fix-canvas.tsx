import Eye from 'lucide-react-native/icons/eye';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Asset, CutoutEdit } from '#contract';
import { AssetImage } from '@/components/assets/asset-image';
import { CachedImage } from '@/components/assets/cached-image';
import { Chequer } from '@/components/ui/chequer';
import { IconButton } from '@/components/ui/icon-button';
import { TravellingBorder } from '@/components/ui/travelling-border';
import { useZoom } from '@/hooks/use-zoom';
import { colours, radii, space } from '@/theme';
import { MAX_ZOOM } from '@/utils/zoom';

import { EditMarks } from './edit-marks';
import { beginStroke, extendStroke, isOnPhoto, type Stroke } from './strokes';

export interface FixTool {
  type: CutoutEdit['type'];
  keep: boolean;
  /** Across, in points on the screen, so zooming in makes the brush finer. */
  brushSize: number;
}

interface FixCanvasProps {
  photo: Asset;
  /** The whole photo, transparent where it is removed. */
  keptUri: string | undefined;
  undrawn: CutoutEdit[];
  busy: boolean;
  tool: FixTool;
  onEdit: (edit: CutoutEdit) => void;
  /** Buttons to put before the zoom buttons. */
  children: ReactNode;
}

const ZOOM_STEP = 2;
const TAP_SLOP = 10;

export function FixCanvas({
  photo,
  keptUri,
  undrawn,
  busy,
  tool,
  onEdit,
  children,
}: FixCanvasProps) {
  const zoom = useZoom(photo);
  const [resultOnly, setResultOnly] = useState(false);
  const [stroke, showStroke] = useState<Stroke>();
  const drawing = useRef<Stroke>(undefined);
  const draw = (next: Stroke | undefined) => showStroke((drawing.current = next));

  const brushing = tool.type === 'brush';
  const radius = tool.brushSize / 2 / zoom.scale / Math.max(zoom.fitted.width, zoom.fitted.height);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .withTestId('tap-photo')
    .onEnd((touch, finished) => {
      const at = zoom.inPicture(touch);
      if (!finished || !isOnPhoto(at)) return;
      onEdit(brushing ? beginStroke(at, tool.keep, radius) : { type: 'tap', keep: tool.keep, at });
    });
  const brush = Gesture.Pan()
    .runOnJS(true)
    .enabled(brushing)
    .minDistance(TAP_SLOP / 2)
    .maxPointers(1)
    .withTestId('brush-photo')
    .onBegin((touch) => draw(beginStroke(zoom.inPicture(touch), tool.keep, radius)))
    .onUpdate((touch) =>
      draw(drawing.current && extendStroke(drawing.current, zoom.inPicture(touch))),
    )
    .onEnd((_, finished) => finished && drawing.current && onEdit(drawing.current))
    .onFinalize(() => draw(undefined));
  const pan = zoom.pan.minPointers(brushing ? 2 : 1);

  return (
    <View style={styles.canvas}>
      <TravellingBorder active={busy} radius={radii.card} fill={colours.black} style={styles.frame}>
        <GestureDetector gesture={Gesture.Simultaneous(zoom.pinch, pan, Gesture.Race(brush, tap))}>
          <View
            testID="fix-stage"
            accessible
            role="img"
            aria-label="Your photo. What is tinted blue is left out."
            onLayout={zoom.onLayout}
            style={styles.stage}
          >
            {resultOnly && <Chequer />}
            <View style={zoom.pictureStyle}>
              {!resultOnly && (
                <AssetImage asset={photo} size="full" style={StyleSheet.absoluteFill} />
              )}
              {!resultOnly && <View style={styles.removed} />}
              {keptUri && <CachedImage url={keptUri} fit="fill" style={StyleSheet.absoluteFill} />}
              <EditMarks
                edits={stroke ? [...undrawn, stroke] : undrawn}
                size={zoom.fitted}
                zoom={zoom.scale}
              />
            </View>
          </View>
        </GestureDetector>
      </TravellingBorder>
      <View style={styles.buttons}>
        {children}
        <View style={styles.spacer} />
        <IconButton
          icon={Eye}
          label="Show only what is kept"
          selected={resultOnly}
          onPress={() => setResultOnly(!resultOnly)}
        />
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          disabled={zoom.scale <= 1}
          onPress={() => zoom.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          disabled={zoom.scale >= MAX_ZOOM}
          onPress={() => zoom.zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, gap: space.sm },
  frame: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  removed: { ...StyleSheet.absoluteFillObject, backgroundColor: colours.removed },
  buttons: { flexDirection: 'row', gap: space.sm },
  spacer: { flex: 1 },
});
