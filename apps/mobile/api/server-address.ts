import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { useServerSetting } from '@/store/server-setting';

const DEFAULT_PORT = 8787;

/** The page's own server in a browser; on a phone, the computer that serves the bundle. */
function nearbyServer(): string {
  if (Platform.OS === 'web') {
    return __DEV__ ? `http://${location.hostname}:${DEFAULT_PORT}` : location.origin;
  }
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return developmentHost ? `http://${developmentHost}:${DEFAULT_PORT}` : '';
}

/** Empty when a release build has not been told where its server is. */
export function serverAddress(): string {
  const address =
    useServerSetting.getState().address || process.env.EXPO_PUBLIC_SERVER_URL || nearbyServer();
  return address.replace(/\/+$/, '');
}

export function serverUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? serverAddress() + pathOrUrl : pathOrUrl;
}
