import type { ReactNode } from 'react';
import { Pressable, type Role, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY } from '@/theme';

interface TouchableProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  role?: Role;
  selected?: boolean;
  checked?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Off for a control that is out of sight, so that the Tab key passes it by. */
  focusable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const spring = { damping: 15, stiffness: 320, mass: 0.5 };

export function Touchable(props: TouchableProps) {
  const { label, onPress, role = 'button', selected, checked, disabled, busy, style } = props;
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isChoice = role === 'radio' || role === 'checkbox' || role === 'switch';

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      aria-checked={isChoice ? Boolean(checked ?? selected) : undefined}
      aria-selected={isChoice ? undefined : selected}
      aria-busy={busy}
      tabIndex={props.focusable === false ? -1 : undefined}
      disabled={disabled || busy}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, spring))}
      onPressOut={() => scale.set(withSpring(1, spring))}
      style={[style, { opacity: disabled ? DISABLED_OPACITY : 1 }, pressed]}
    >
      {props.children}
    </AnimatedPressable>
  );
}
