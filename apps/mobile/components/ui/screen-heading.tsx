import { useRef } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { usePageTitle } from '@/hooks/use-page';

/** A screen's title, read as one phrase however many typefaces it is set in. */
export function ScreenHeading({ title, ...view }: ViewProps & { title: string }) {
  const heading = useRef<View>(null);
  usePageTitle(title, heading);
  // Android would take a `tabIndex` to mean that it cannot be focused at all.
  const tabIndex = Platform.OS === 'web' ? -1 : undefined;
  return (
    <View
      ref={heading}
      accessible
      role="heading"
      aria-label={title}
      tabIndex={tabIndex}
      {...view}
    />
  );
}
