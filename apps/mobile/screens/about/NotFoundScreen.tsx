import Compass from '@lucide/icons/icons/compass';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

export default function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={Compass}
        title={t('about.notFound.title')}
        message={t('about.notFound.message')}
        action={{ label: t('about.toStart'), onPress: navigation.popToTop }}
      />
    </Screen>
  );
}
