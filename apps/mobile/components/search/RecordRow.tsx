import type { Terms } from '@fourmost/core/search';
import { size, space } from '@fourmost/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { View } from '../common/View';
import { MarkedText } from './MarkedText';

interface RecordRowProps {
  leading: ReactNode;
  title: string;
  /** A line of the record's own text. Matches are marked in it and in the title. */
  detail?: string | null;
  /** A line about the record, such as where it is or when it was. */
  caption?: string | null;
  terms?: Terms;
  onPress(): void;
}

/** A row that opens a record. Its lines are cut short, however long the user's text is. */
export function RecordRow({ leading, title, detail, caption, terms, onPress }: RecordRowProps) {
  const { isCramped } = useLayout();
  const label = [title, detail, caption].filter(Boolean).join(', ');
  return (
    <Touchable role="link" label={label} onPress={onPress} style={styles.row}>
      {!isCramped && leading}
      <View style={styles.texts}>
        <MarkedText variant="bodyMedium" numberOfLines={2} terms={terms}>
          {title}
        </MarkedText>
        {!!detail && (
          <MarkedText variant="caption" color="muted" numberOfLines={2} terms={terms}>
            {detail}
          </MarkedText>
        )}
        {!!caption && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** "Norrsken AB · 2 days ago", from the parts that there are. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch + space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  texts: { flex: 1 },
});
