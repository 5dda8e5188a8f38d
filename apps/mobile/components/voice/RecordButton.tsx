import { motion, radius, space, tint } from '@fourmost/theme';
import Mic from '@lucide/icons/icons/mic';
import Square from '@lucide/icons/icons/square';
import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../common/Icon';
import { View } from '../common/View';

/** A shorter press is a tap, after which the recording runs until the next. */
const HOLD_MS = 400;
const DIAMETER = 96;

interface RecordButtonProps {
  isRecording: boolean;
  onToggle(): void;
  /** A hold has ended. */
  onRelease(): void;
}

export function RecordButton({ isRecording, onToggle, onRelease }: RecordButtonProps) {
  const { t } = useTranslation();
  const color = useColors()[isRecording ? 'danger' : 'primary'];
  const press = useRef({ startedAt: 0, hasToggled: false });

  function pressIn() {
    press.current = { startedAt: Date.now(), hasToggled: true };
    onToggle();
  }

  function pressOut() {
    if (Date.now() - press.current.startedAt >= HOLD_MS) onRelease();
  }

  /** A screen reader or a switch presses without ever touching down. */
  function activate() {
    if (!press.current.hasToggled) onToggle();
    press.current.hasToggled = false;
  }

  return (
    <Pressable
      role="button"
      aria-label={t(isRecording ? 'voice.stop' : 'voice.hold')}
      cancelable={false}
      pressRetentionOffset={DIAMETER}
      onPressIn={pressIn}
      onPressOut={pressOut}
      onPress={activate}
      // With this, a browser opens no context menu under a held finger.
      onLongPress={activate}
      style={({ pressed }) => [
        styles.halo,
        { backgroundColor: tint(color) },
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.button, { backgroundColor: color }]}>
        <Icon icon={isRecording ? Square : Mic} size={36} color="onPrimary" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  halo: { padding: space.lg, borderRadius: radius.round },
  pressed: { transform: [{ scale: motion.liftScale }] },
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    // The icon is swapped under the finger, and a touch on a removed element never ends.
    pointerEvents: 'none',
  },
});
