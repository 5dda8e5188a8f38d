import SearchX from '@lucide/icons/icons/search-x';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from '../common/EmptyState';
import { ScrollView } from '../common/ScrollView';

/** At the top and scrolling, because the keyboard takes half of the screen. */
export function NoMatches() {
  const { t } = useTranslation();
  return (
    <ScrollView role="status">
      <EmptyState
        icon={SearchX}
        color="muted"
        title={t('search.none.title')}
        message={t('search.none.message')}
      />
    </ScrollView>
  );
}
