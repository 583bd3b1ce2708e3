import { useIsFocused } from '@react-navigation/native';
import { ResizeMode, Video } from 'expo-av';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Asset } from '#contract';
import { serverUrl } from '@/api/server-address';
import { AssetImage } from '@/components/assets/asset-image';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import { space } from '@/theme';

/** The only place that knows expo-av, which later Expo versions drop. */
export function FilmPlayer({ film }: { film: Asset }) {
  // A refreshed address is a new chance to play.
  const [failedUrl, setFailedUrl] = useState<string>();
  const online = useOnline();
  const inFront = useIsFocused();
  const stillness = useReducedMotion();

  if (!online || failedUrl === film.mediaUrl) {
    return (
      <View style={styles.poster}>
        <AssetImage asset={film} fit="contain" style={StyleSheet.absoluteFill} />
        {online && (
          <Notice
            tone="error"
            message="The film would not play."
            action={{ label: 'Retry', onPress: () => setFailedUrl(undefined) }}
          />
        )}
      </View>
    );
  }
  return (
    <Video
      accessibilityLabel="Film player"
      source={{ uri: serverUrl(film.mediaUrl) }}
      resizeMode={ResizeMode.CONTAIN}
      shouldPlay={inFront && !stillness}
      isLooping
      isMuted
      useNativeControls
      onError={() => setFailedUrl(film.mediaUrl)}
      style={StyleSheet.absoluteFill}
      videoStyle={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, justifyContent: 'flex-end', padding: space.md },
  // A browser's video element keeps its own size unless told.
  video: { width: '100%', height: '100%' },
});
