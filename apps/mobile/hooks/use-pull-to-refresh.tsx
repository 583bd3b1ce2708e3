import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colours } from '@/theme';

import { useOnline } from './use-online';

/** The spinner follows the pull only, not every refetch in the background. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const [pulling, setPulling] = useState(false);
  const online = useOnline();
  if (!refresh) return undefined;

  const pull = async () => {
    setPulling(true);
    await refresh();
    setPulling(false);
  };
  return (
    <RefreshControl
      refreshing={pulling && online}
      onRefresh={pull}
      tintColor={colours.accent}
      colors={[colours.accent]}
      progressBackgroundColor={colours.card}
    />
  );
}
