import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { LocalFile } from '@/utils/device/local-file';

export interface Camera {
  /** `system`: there is no live view, but the shutter opens the phone's own camera. */
  state: 'starting' | 'live' | 'system' | 'denied' | 'missing';
  view: ReactNode;
  take: () => Promise<LocalFile | null>;
  /** Missing in a browser, which has no link to its settings. */
  openSettings?: () => void;
}

export function useCamera(): Camera {
  const [permission, , recheck] = useCameraPermissions({ request: true, get: false });
  const [device, setDevice] = useState<'starting' | 'live' | 'missing'>('starting');
  const lens = useRef<CameraView>(null);
  const inFront = useIsFocused();

  // The seller may come back from Settings having allowed it.
  useEffect(() => {
    if (permission?.status !== 'denied') return;
    const app = AppState.addEventListener('change', (state) => state === 'active' && recheck());
    return () => app.remove();
  }, [permission?.status, recheck]);

  // The view is made anew on coming back, and takes no picture until it is ready again.
  useEffect(() => {
    if (!inFront) setDevice('starting');
  }, [inFront]);

  const view = permission?.granted && inFront && (
    <CameraView
      ref={lens}
      ratio="4:3"
      onCameraReady={() => setDevice('live')}
      onMountError={() => setDevice('missing')}
      style={StyleSheet.absoluteFill}
    />
  );
  const take = async () => {
    const picture = await lens.current?.takePictureAsync();
    return picture ? { uri: picture.uri, mimeType: 'image/jpeg' } : null;
  };
  return { state: permission?.status === 'denied' ? 'denied' : device, view, take, openSettings };
}
