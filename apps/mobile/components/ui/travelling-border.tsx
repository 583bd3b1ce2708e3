import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { colours, tint } from '@/theme';

interface TravellingBorderProps {
  active: boolean;
  radius: number;
  /** The streak, as six-digit hex. */
  colour?: string;
  /** Must be opaque: it hides all of the streak but its rim. */
  fill?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const RIM = 1.5;
const LAP_MS = 3000;

/** A frame whose rim is a hairline at rest, and carries a streak of light while active. */
export function TravellingBorder(props: TravellingBorderProps) {
  const { active, radius, colour, fill = active ? colours.deep : colours.card } = props;
  const rim = active ? tint(colour ?? colours.selection, 0.6) : colours.raised;
  const stillness = useReducedMotion();
  return (
    <View style={[styles.frame, { borderRadius: radius, backgroundColor: rim }, props.style]}>
      {active && !stillness && <Streak colour={colour ?? colours.accent} />}
      <View style={[styles.inside, { borderRadius: radius - RIM, backgroundColor: fill }]}>
        {props.children}
      </View>
    </View>
  );
}

function Streak({ colour }: { colour: string }) {
  const clear = tint(colour, 0);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, motion.lap]}>
      <LinearGradient
        colors={[clear, colour, clear]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: RIM, overflow: 'hidden' },
  inside: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});

// Keyframes, so that in a browser the endless lap costs no JavaScript.
const motion = css.create({
  lap: {
    animationName: {
      from: { transform: [{ translateX: '-100%' }] },
      to: { transform: [{ translateX: '100%' }] },
    },
    animationDuration: LAP_MS,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
});
