import { space } from '@fourmost/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { View } from './View';

/** A label in capitals over its content. Without content, a heading in a long list. */
export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text heading={2} variant="section" color="muted" style={!children && styles.inList}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  inList: { paddingTop: space.lg, paddingBottom: space.md },
});
