import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { ProFeature } from '../../navigation/routes/pro.routes';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export default function Upgrade({ title }: { title: string; feature?: ProFeature }) {
  const { t } = useTranslation();
  return (
    <Screen title={title} width="form">
      <EmptyState icon={Lock} title={t('pro.name')} message={t('common.errors.PRO_REQUIRED')} />
    </Screen>
  );
}
