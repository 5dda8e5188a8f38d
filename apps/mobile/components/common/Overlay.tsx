import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { motion } from '@fourmost/theme';

export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A portal, because iOS drops a native modal that opens while another is closing. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(motion.quick)}
        style={StyleSheet.absoluteFill}
      >
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}
