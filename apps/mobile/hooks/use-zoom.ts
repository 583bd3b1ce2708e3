import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { fitInto, type Point, type Size } from '#contract';
import { inPicture, noZoom, panned, zoomed } from '@/utils/zoom';

import { useSize } from './use-size';

const UNMEASURED = { width: 1, height: 1 };

/** Pinch and pan for a picture that is centred in a stage, which `onLayout` measures. */
export function useZoom(picture: Size) {
  const [stage = UNMEASURED, onLayout] = useSize();
  const [zoom, setZoom] = useState(noZoom);
  const viewport = { stage, fitted: fitInto(picture, stage) };

  const zoomBy = (factor: number, focus: Point = { x: stage.width / 2, y: stage.height / 2 }) =>
    setZoom((old) => zoomed(old, factor, focus, viewport));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) => setZoom((old) => panned(old, { x, y }, viewport)));

  return {
    onLayout,
    scale: zoom.scale,
    fitted: viewport.fitted,
    pictureStyle: {
      ...viewport.fitted,
      position: 'absolute',
      pointerEvents: 'none',
      transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }],
    } as const,
    pinch,
    pan,
    zoomBy,
    inPicture: (point: Point) => inPicture(point, zoom, viewport),
  };
}
