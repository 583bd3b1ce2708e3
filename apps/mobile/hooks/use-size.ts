import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '#contract';

/** A view's measured size, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState<Size>();
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // In a browser, a screen under another one measures as nothing.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, onLayout] as const;
}
