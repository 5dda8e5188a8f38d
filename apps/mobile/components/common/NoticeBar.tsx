import { fonts, radius, size, space } from '@fourmost/theme';
import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import type { Notice } from '../../hooks/useFeedback';
import { useLayout } from '../../hooks/useLayout';
import { Text } from './Text';

const SHOWN_MS = 6000;
const FOOTER_HEIGHT = 64;
const TAB_BAR_HEIGHT = 60;

export function NoticeBar({
  notice,
  onDismiss,
}: {
  notice: (Notice & { serial: number }) | null;
  onDismiss(): void;
}) {
  const { isWide, isCramped } = useLayout();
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
      {notice && (
        <Snackbar
          key={notice.serial}
          visible
          duration={SHOWN_MS}
          onDismiss={onDismiss}
          action={notice.action && { ...notice.action, labelStyle: styles.action }}
          wrapperStyle={styles.wrapper}
          style={[styles.bar, isCramped && styles.stacked]}
          contentStyle={isCramped && styles.stackedText}
        >
          <Text color="page" numberOfLines={isCramped ? 5 : 3}>
            {notice.message}
          </Text>
        </Snackbar>
      )}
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
  wrapper: { position: 'relative', maxWidth: size.form },
  bar: { marginHorizontal: space.md, borderRadius: radius.card },
  stacked: { flexDirection: 'column' },
  stackedText: { flex: -1 },
  action: { fontFamily: fonts.semibold, marginVertical: space.md },
});
