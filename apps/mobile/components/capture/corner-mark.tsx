import { View } from 'react-native';

import { colours } from '@/theme';
import type { Corner } from '@/utils/photo/crop';

export const corners = [
  { name: 'top left', x: 0, y: 0 },
  { name: 'top right', x: 1, y: 0 },
  { name: 'bottom left', x: 0, y: 1 },
  { name: 'bottom right', x: 1, y: 1 },
] as const;

const ARM = 26;
const STROKE = 3;

/** A bracket around one corner of its parent. */
export function CornerMark({ corner: { x, y } }: { corner: Corner }) {
  return (
    <View
      style={[
        { position: 'absolute', width: ARM, height: ARM, borderColor: colours.accent },
        x
          ? { right: -STROKE, borderRightWidth: STROKE }
          : { left: -STROKE, borderLeftWidth: STROKE },
        y
          ? { bottom: -STROKE, borderBottomWidth: STROKE }
          : { top: -STROKE, borderTopWidth: STROKE },
      ]}
    />
  );
}
