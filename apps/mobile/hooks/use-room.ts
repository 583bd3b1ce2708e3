import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '@/theme';

const NARROW_BELOW = 350;

/** The part of the screen that a page can use. */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  // A phone's keyboard covers the window. A browser's shortens it, and reports nothing here.
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return {
    width: Math.min(width, MAX_CONTENT_WIDTH),
    height: height - top - Math.max(bottom, keyboard),
    /** Few words fit a line, on a small phone or with large text. */
    narrow: width / fontScale < NARROW_BELOW,
  };
}
