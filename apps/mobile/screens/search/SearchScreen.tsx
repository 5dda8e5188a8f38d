import { space } from '@fourmost/theme';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SearchResults } from '../../components/search/SearchResults';
import { useTerms } from '../../hooks/useMatches';

/** Holds the query, so that a key does not draw the screen's frame again. */
function Finder() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const terms = useTerms(query);
  // The field shows before the records are made ready to search.
  const isSettled = useDeferredValue(true, false);
  return (
    <>
      <View style={styles.head}>
        <SearchField
          label={t('search.everything')}
          autoFocus
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {isSettled && <SearchResults terms={terms} />}
    </>
  );
}

export default function SearchScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('search.title')} scrolls={false}>
      <Finder />
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { padding: space.lg, paddingBottom: 0 } });
