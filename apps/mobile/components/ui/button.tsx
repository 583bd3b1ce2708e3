import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { buttonGradient, colours, MIN_TOUCH, radii, space, tint } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  kind?: keyof typeof inks;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

const inks = { primary: 'title', secondary: 'body', danger: 'error', quiet: 'link' } as const;

export function Button({ kind = 'primary', icon: Icon, style, ...action }: ButtonProps) {
  const ink = inks[kind];
  return (
    <Touchable {...action} style={[styles.button, styles[kind], style]}>
      {kind === 'primary' && (
        <LinearGradient
          colors={buttonGradient}
          locations={[0, 0.46, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.face}>
        {action.busy ? (
          <ActivityIndicator aria-hidden size={18} color={colours[ink]} />
        ) : (
          Icon && <Icon size={18} color={kind === 'primary' ? colours.accent : colours[ink]} />
        )}
        <Text variant="strong" colour={ink} centred style={styles.label}>
          {action.label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
  primary: { minHeight: 52, borderColor: colours.buttonEdge },
  secondary: {
    borderRadius: radii.pill,
    borderColor: colours.lineStrong,
    backgroundColor: colours.card,
  },
  danger: { borderColor: tint(colours.error, 0.5), backgroundColor: tint(colours.error, 0.1) },
  quiet: { borderColor: 'transparent', paddingHorizontal: space.sm },
});
