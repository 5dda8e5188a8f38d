import { space } from '@fourmost/theme';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../common/Text';
import { View } from '../common/View';

interface ChoiceRowProps {
  title: string;
  children: ReactNode;
  choicesStyle: StyleProp<ViewStyle>;
}

/** A setting with its few choices beside its name, or under it where they do not fit. */
export function ChoiceRow({ title, children, choicesStyle }: ChoiceRowProps) {
  return (
    <View style={styles.row}>
      <Text aria-hidden>{title}</Text>
      <View role="radiogroup" aria-label={title} style={[styles.choices, choicesStyle]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  choices: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
