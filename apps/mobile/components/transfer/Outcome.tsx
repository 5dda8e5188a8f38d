import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../common/EmptyState';
import { View } from '../common/View';

/** How an import ended. It takes the place of the button that had the focus, so it is announced. */
export function Outcome(props: ComponentProps<typeof EmptyState>) {
  return (
    <View role="alert" aria-live="polite" style={styles.outcome}>
      <EmptyState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ outcome: { flexGrow: 1 } });
