import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { fitInto } from '#contract';
import { TravellingBorder } from '@/components/ui/travelling-border';
import { useSize } from '@/hooks/use-size';
import { colours, radii, tint } from '@/theme';

import { StillLife, type Palette } from './still-life';

const sets = {
  sage: {
    wall: '#7f9a7c',
    niche: '#a9bf9f',
    floor: '#6f8a6d',
    plinth: '#e9ece0',
    shade: '#1f3424',
  },
  clay: {
    wall: '#e2a583',
    niche: '#f3cdb0',
    floor: '#d08f6b',
    plinth: '#f8ead9',
    shade: '#6b2e14',
  },
  dusk: {
    wall: '#4f6fa3',
    niche: '#89a6d1',
    floor: '#435f90',
    plinth: '#e4ebf5',
    shade: '#14203c',
  },
} satisfies Record<string, Palette>;

const FADE_MS = 800;

/** The same product in three sets, fanned out like prints. */
export function Artwork() {
  const [room, onLayout] = useSize();
  const print =
    room && fitInto({ width: 4, height: 5 }, { width: room.width * 0.56, height: room.height });
  const behind = (side: number) => ({
    transform: [
      { translateX: side * (print?.width ?? 0) * 0.67 },
      { translateY: 12 },
      { rotate: `${side * 9}deg` },
      { scale: 0.66 },
    ],
  });

  return (
    <View aria-hidden onLayout={onLayout} style={styles.room}>
      {print && (
        <Animated.View entering={FadeIn.duration(FADE_MS)} style={styles.fan}>
          <View style={[styles.behind, print, behind(-1)]}>
            <StillLife {...sets.sage} />
          </View>
          <View style={[styles.behind, print, behind(1)]}>
            <StillLife {...sets.dusk} />
          </View>
          <TravellingBorder active radius={radii.card} style={[print, styles.front]}>
            <StillLife {...sets.clay} />
          </TravellingBorder>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: 110 },
  fan: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  behind: { position: 'absolute', borderRadius: radii.dialog, overflow: 'hidden', opacity: 0.9 },
  front: { boxShadow: `0 0 48px ${tint(colours.selection, 0.35)}, 0 8px 24px ${colours.scrim}` },
});
