import { space } from '@fourmost/theme';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AfterFirstFrame } from '../../components/common/AfterFirstFrame';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { View } from '../../components/common/View';
import { SearchResults } from '../../components/search/SearchResults';
import { useTerms } from '../../hooks/useMatches';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

/** Holds the query, so that a key does not draw the screen's frame again. */
function Finder({ initialQuery }: { initialQuery: string }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const terms = useTerms(query);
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
      <AfterFirstFrame>
        <SearchResults terms={terms} />
      </AfterFirstFrame>
    </>
  );
}

export default function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('search.title')} scrolls={false}>
      <Finder initialQuery={String(route.params?.q ?? '')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { padding: space.lg, paddingBottom: 0 } });
