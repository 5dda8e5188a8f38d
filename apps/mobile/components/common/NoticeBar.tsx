import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import type { Notice } from '../../hooks/useFeedback';
import { useLayout } from '../../hooks/useLayout';
import { NoticeCard } from './NoticeCard';

const FOOTER_HEIGHT = 64;
const TAB_BAR_HEIGHT = 60;

export function NoticeBar({
  notice,
  onDismiss,
}: {
  notice: (Notice & { serial: number }) | null;
  onDismiss(): void;
}) {
  const { isWide } = useLayout();
  useEffect(() => {
    // iOS has no live regions.
    if (notice && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={FOOTER_HEIGHT}
      role="status"
      aria-live="polite"
      style={[styles.stage, { bottom: FOOTER_HEIGHT + (isWide ? 0 : TAB_BAR_HEIGHT) }]}
    >
      {notice && <NoticeCard key={notice.serial} notice={notice} onDismiss={onDismiss} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
