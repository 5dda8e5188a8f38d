import { size, space } from '@fourmost/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useArrival } from '../../hooks/useArrival';
import { useFieldInSight } from '../../hooks/useFieldInSight';
import { useLayout } from '../../hooks/useLayout';
import { usePlacement } from '../../hooks/usePlacement';
import { useColors } from '../../hooks/useTheme';
import { AboveKeyboard } from './AboveKeyboard';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollView } from './ScrollView';
import { View } from './View';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** The main action. It stays in sight, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls and pads itself, such as a long list. */
  scrolls?: boolean;
  /** For content with no control in it. The page then takes the focus, so that keys can scroll it. */
  isOnlyRead?: boolean;
  /** How far the content spreads in a wide window. */
  width?: 'form' | 'page' | 'full';
}

/** The frame of every screen: header, safe areas, keyboard and scrolling. */
export function Screen({
  title,
  children,
  footer,
  scrolls = true,
  isOnlyRead,
  width = 'page',
  actions,
  exit,
}: ScreenProps) {
  const ref = useArrival(title);
  const fieldInSight = useFieldInSight();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const placement = usePlacement();
  const frame = {
    backgroundColor: useColors().page,
    paddingTop: title === undefined ? top : 0,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: placement === 'tab' ? 0 : bottom,
  };
  const column = [styles.column, styles[width]];
  const gutters = useLayout().isCramped && styles.narrowGutters;

  return (
    <View
      ref={ref}
      role={placement === 'panel' ? 'complementary' : 'main'}
      aria-label={title}
      style={[styles.fill, frame]}
    >
      <AboveKeyboard style={styles.fill}>
        {title !== undefined && <ScreenHeader title={title} actions={actions} exit={exit} />}
        {scrolls ? (
          <ScrollView
            {...fieldInSight}
            tabIndex={isOnlyRead ? 0 : undefined}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, gutters]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {!!footer && <View style={[column, styles.footer, gutters]}>{footer}</View>}
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  form: { maxWidth: size.form },
  page: { maxWidth: size.page },
  full: {},
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  narrowGutters: { paddingHorizontal: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
