import type { Terms } from '@fourmost/core/search';
import { space } from '@fourmost/theme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useHistory } from '../../hooks/useRecords';
import { RowCard } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { LongList } from '../common/LongList';
import { Section } from '../common/Section';
import { Skeleton } from '../common/Skeleton';
import { FoundRow } from './FoundRow';
import { NoMatches } from './NoMatches';
import { useFindings, type Finding } from './useFindings';

/** The kinds share about a screenful, so that a key costs the same however much it finds. */
const ROWS = { inAll: 6, leastOfKind: 2 };

/** The best few of each kind, or all of the one kind that the user asks for. */
export const SearchResults = memo(function SearchResults({ terms }: { terms: Terms }) {
  const { t } = useTranslation();
  const hasHistory = useHistory();
  const findings = useFindings(terms);
  const [onlyKind, setOnlyKind] = useState<Finding['kind'] | null>(null);
  if (onlyKind && terms.length === 0) setOnlyKind(null);

  if (onlyKind) {
    const records = findings.find(({ kind }) => kind === onlyKind)?.records;
    return (
      <>
        <View style={styles.filter}>
          <ChipRow>
            <Chip
              label={t(`search.kinds.${onlyKind}`)}
              trailingIcon={X}
              about={t('search.everything')}
              onPress={() => setOnlyKind(null)}
            />
          </ChipRow>
        </View>
        {records ? (
          <LongList
            items={records}
            query={terms}
            renderRow={(record) => <FoundRow record={record} terms={terms} />}
          />
        ) : (
          <NoMatches />
        )}
      </>
    );
  }
  if (terms.length > 0 && findings.length === 0) return hasHistory ? <NoMatches /> : <Skeleton />;

  const share = Math.max(ROWS.leastOfKind, Math.floor(ROWS.inAll / findings.length));
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.findings}>
      {terms.length === 0 && (
        <EmptyState
          icon={Search}
          title={t('search.start.title')}
          message={t('search.start.message')}
        />
      )}
      {findings.map(({ kind, records }) => {
        // "Show all" would take the room of the one row that it hid.
        const shown = records.length > share + 1 ? records.slice(0, share) : records;
        return (
          <Section key={kind} title={t(`search.kinds.${kind}`)}>
            <RowCard>
              {shown.map((record, place) => (
                // By place: giving a row new text is far quicker than making a new row.
                <FoundRow key={place} record={record} terms={terms} />
              ))}
              {shown !== records && (
                <ListRow
                  color="primary"
                  title={t('search.showAll', { total: records.length })}
                  onPress={() => setOnlyKind(kind)}
                />
              )}
            </RowCard>
          </Section>
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.lg },
  findings: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
