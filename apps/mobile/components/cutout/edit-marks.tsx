import { StyleSheet } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { CutoutEdit, Size } from '#contract';
import { colours } from '@/theme';

interface EditMarksProps {
  edits: CutoutEdit[];
  size: Size;
  zoom: number;
}

const TAP_MARK = 18;

/** Taps and strokes that the server has not drawn yet. */
export function EditMarks({ edits, size: { width, height }, zoom }: EditMarksProps) {
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {edits.map((edit, index) => {
        const path = edit.type === 'tap' ? [edit.at] : edit.path;
        const thickness =
          edit.type === 'tap' ? TAP_MARK / zoom : 2 * edit.radius * Math.max(width, height);
        return (
          <Polyline
            key={index}
            // The first point is doubled, so that a single one is drawn as a dot.
            points={[path[0], ...path].map(({ x, y }) => `${x * width},${y * height}`).join(' ')}
            fill="none"
            stroke={edit.keep ? colours.success : colours.error}
            strokeOpacity={0.7}
            strokeWidth={thickness}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}
