import { motion } from '@fourmost/theme';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useCovering } from './OverlayHost';

export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A portal, because iOS drops a native modal that opens while another is closing. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  // A link can open another screen over this one. The overlay then waits, with what was typed in it.
  const isShown = useIsInFront();
  useCovering(isShown);
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onClose);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(motion.quick)}
        style={[StyleSheet.absoluteFill, !isShown && { display: 'none' }]}
      >
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}
