import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Placement, Size } from '#contract';

import { withinLimits } from './placement';

interface PlacementSurfaceProps {
  placement: Placement;
  onChange: (placement: Placement) => void;
  /** The size on screen. */
  frame: Size;
  children: ReactNode;
}

/** Drag to move, pinch to scale and twist to turn, all at once. */
export function PlacementSurface({ placement, onChange, frame, children }: PlacementSurfaceProps) {
  // Three gestures may report between two renders, and each must build on the last.
  const latest = useRef(placement);
  useEffect(() => {
    latest.current = placement;
  }, [placement]);
  const change = (changed: (from: Placement) => Partial<Placement>) => {
    latest.current = withinLimits({ ...latest.current, ...changed(latest.current) });
    onChange(latest.current);
  };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .averageTouches(true)
    .withTestId('move-product')
    .onChange(({ changeX, changeY }) =>
      change(({ x, y }) => ({ x: x + changeX / frame.width, y: y + changeY / frame.height })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => change(({ scale }) => ({ scale: scale * scaleChange })));
  const twist = Gesture.Rotation()
    .runOnJS(true)
    .onChange(({ rotationChange }) =>
      change(({ rotation }) => ({ rotation: rotation + (rotationChange * 180) / Math.PI })),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch, twist)}>
      <View collapsable={false} style={[frame, styles.surface]}>
        <View style={styles.content}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  // Keeps a browser from starting to drag the pictures themselves.
  content: { flex: 1, pointerEvents: 'none' },
});
