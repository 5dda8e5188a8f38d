import { StyleSheet, type ViewStyle } from 'react-native';
import type { ScrollViewProps } from './ScrollView';
import { View } from './View';

export function ScrollView({
  children,
  contentContainerStyle,
  role,
  showsVerticalScrollIndicator = true,
  style,
  tabIndex,
}: ScrollViewProps) {
  return (
    <View
      role={role}
      tabIndex={tabIndex}
      style={[styles.scroller, !showsVerticalScrollIndicator && styles.barless, style]}
    >
      <View style={contentContainerStyle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: {
    position: 'relative',
    flexGrow: 1,
    flexShrink: 1,
    overflowX: 'hidden',
    overflowY: 'auto',
    willChange: 'scroll-position',
  } as ViewStyle,
  barless: { scrollbarWidth: 'none' } as ViewStyle,
});
