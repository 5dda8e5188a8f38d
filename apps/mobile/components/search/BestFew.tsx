import { space } from '@fourmost/theme';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ScrollView } from '../common/ScrollView';
import { Section } from '../common/Section';

/** Drawing no more than this makes a key cost the same however much it finds. */
export const SCREENFUL = 6;

interface BestFewProps<T> {
  title: string;
  records: readonly T[];
  rows: number;
  renderRow(record: T): ReactNode;
  onShowAll(): void;
}

/** The first matches, and a way to the rest. */
export function BestFew<T>({ title, records, rows, renderRow, onShowAll }: BestFewProps<T>) {
  const { t } = useTranslation();
  // "Show all" would take the room of the one row that it hid.
  const shown = records.length > rows + 1 ? records.slice(0, rows) : records;
  return (
    <Section title={title}>
      <RowCard>
        {shown.map((record, place) => (
          // By place: giving a row new text is far quicker than making a new row.
          <Fragment key={place}>{renderRow(record)}</Fragment>
        ))}
        {shown !== records && (
          <ListRow
            color="primary"
            title={t('search.showAll', { total: records.length })}
            trailing={null}
            onPress={onShowAll}
          />
        )}
      </RowCard>
    </Section>
  );
}

export function ResultsPage({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.page}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { gap: space.lg, padding: space.lg } });
