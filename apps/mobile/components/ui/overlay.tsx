import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseOnLeaving } from '@/hooks/use-page';
import { colours, textScales } from '@/theme';

import { TextScaleLimit } from './text';
import { Toast } from './toast';

interface OverlayProps {
  visible: boolean;
  label: string;
  place: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** The dark blur under dialogs and sheets. Tapping it, Back and Escape all close. */
export function Overlay({ visible, label, place, onClose, children }: OverlayProps) {
  const stillness = useReducedMotion();
  const { top } = useSafeAreaInsets();
  useCloseOnLeaving(visible, onClose);
  return (
    <Modal
      visible={visible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={stillness ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <BlurView tint="dark" intensity={20} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, { justifyContent: place, paddingTop: top }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
          <TextScaleLimit value={textScales.content}>{children}</TextScaleLimit>
        </View>
      </KeyboardAvoidingView>
      {visible && <Toast overOverlay />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colours.scrim },
});
