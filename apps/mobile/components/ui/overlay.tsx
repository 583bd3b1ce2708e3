import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { colours } from '@/theme';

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
        <View style={[styles.fill, { justifyContent: place }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
          {children}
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
