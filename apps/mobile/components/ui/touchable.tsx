import type { ReactNode } from 'react';
import { Platform, Pressable, type Role, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY } from '@/theme';

interface TouchableProps {
  /** What a screen reader says. */
  label: string;
  /** Said after the label on a phone, where a group around the control has no name. */
  hint?: string;
  onPress: () => void;
  role?: Role;
  selected?: boolean;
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

/** Each role has its own word for "selected", and a browser has a third for a button. */
function stateOf({ role = 'button', selected }: TouchableProps) {
  if (['radio', 'checkbox', 'switch'].includes(role)) return { 'aria-checked': Boolean(selected) };
  if (role === 'button' && Platform.OS === 'web') return { 'aria-pressed': selected };
  return { 'aria-selected': selected };
}

/** React Native Web presses only buttons with the space bar. */
function spaceBarOf({ role = 'button', disabled, onPress }: TouchableProps) {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return {};
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return { onKeyDown };
}

export function Touchable(props: TouchableProps) {
  const { label, onPress, role = 'button', disabled, busy, style } = props;
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      accessibilityHint={props.hint}
      {...stateOf(props)}
      {...spaceBarOf(props)}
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
