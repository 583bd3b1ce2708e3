import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState } from 'react';

import { Dialog } from '@/components/ui/dialog';

import { undoBrowserBack, useUnloadWarning } from './use-page';

/** Asks before unsaved work is left behind. Call `allowLeaving` once it is saved. */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  const allowed = useRef(false);

  useUnloadWarning(dirty);
  usePreventRemove(dirty, ({ data: { action } }) => {
    if (allowed.current) return navigation.dispatch(action);
    // The browser's Back arrives as a reset.
    if (action.type === 'RESET') undoBrowserBack();
    setHeldBack(action);
  });

  const discard = () => {
    setHeldBack(undefined);
    if (heldBack) navigation.dispatch(heldBack);
  };
  const dialog = (
    <Dialog
      visible={heldBack !== undefined}
      tone="warning"
      icon={TriangleAlert}
      title="Discard your changes?"
      message="They have not been saved."
      confirm={{ label: 'Discard', onPress: discard }}
      cancelLabel="Keep editing"
      onClose={() => setHeldBack(undefined)}
    />
  );
  const allowLeaving = () => {
    allowed.current = true;
  };
  return { dialog, allowLeaving };
}
