import type { Terms } from '@fourmost/core/search';
import { space } from '@fourmost/theme';
import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useHistory } from '../../hooks/useRecords';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip, ChipRow } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { LongList } from '../common/LongList';
import { Skeleton } from '../common/Skeleton';
import { View } from '../common/View';
import { BestFew, ResultsPage, SCREENFUL } from './BestFew';
import { FoundRow } from './FoundRow';
import { NoMatches } from './NoMatches';
import { useFindings, type Finding, type Found } from './useFindings';

const LEAST_OF_A_KIND = 2;

/** The best few of each kind, or all of the one kind that the user asks for. */
export function SearchResults({ terms }: { terms: Terms }) {
  const { t } = useTranslation();
  const hasHistory = useHistory();
  const findings = useFindings(terms);
  const [onlyKind, setOnlyKind] = useState<Finding['kind'] | null>(null);
  const only = findings.find(({ kind }) => kind === onlyKind);
  if (onlyKind && !only) setOnlyKind(null);
  const renderRow = (record: Found) => <FoundRow record={record} terms={terms} />;

  if (only) {
    return (
      <>
        <View style={styles.filter}>
          <ChipRow>
            <Chip
              label={t(`search.kinds.${only.kind}`)}
              trailingIcon={X}
              about={t('search.everything')}
              onPress={() => setOnlyKind(null)}
            />
          </ChipRow>
        </View>
        <LongList items={only.records} query={terms} renderRow={renderRow} />
      </>
    );
  }
  if (terms.length > 0 && findings.length === 0) return hasHistory ? <NoMatches /> : <Skeleton />;

  return (
    <ResultsPage>
      {terms.length === 0 && (
        <EmptyState
          icon={Search}
          title={t('search.start.title')}
          message={t('search.start.message')}
        />
      )}
      {findings.map(({ kind, records }) => (
        <BestFew
          key={kind}
          title={t(`search.kinds.${kind}`)}
          records={records}
          rows={Math.max(LEAST_OF_A_KIND, Math.floor(SCREENFUL / findings.length))}
          renderRow={renderRow}
          onShowAll={() => setOnlyKind(kind)}
        />
      ))}
    </ResultsPage>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: space.lg, paddingTop: space.sm } });
