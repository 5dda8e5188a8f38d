import { fonts, motion, radius, size, space } from '@fourmost/theme';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import type { Notice } from '../../hooks/useFeedback';
import { useLayout } from '../../hooks/useLayout';
import { Text } from './Text';

const SHOWN_MS = 6000;
/** In a browser Paper's own fade would take a render for each frame, so a style does it there. */
const THEME = Platform.OS === 'web' ? { animation: { scale: 0 } } : undefined;
const FADE_IN = Platform.OS === 'web' && {
  animationKeyframes: { from: { opacity: 0 } },
  animationDuration: `${motion.quick}ms`,
};

/** In a file of its own, so that Paper's snackbar is not set up before the first notice. */
export function NoticeCard({ notice, onDismiss }: { notice: Notice; onDismiss(): void }) {
  const { isCramped } = useLayout();
  return (
    <Snackbar
      visible
      theme={THEME}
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
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', maxWidth: size.form, ...FADE_IN },
  bar: { marginHorizontal: space.md, borderRadius: radius.card },
  stacked: { flexDirection: 'column' },
  stackedText: { flex: -1 },
  action: { fontFamily: fonts.semibold, marginVertical: space.md },
});
