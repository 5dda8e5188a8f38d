import { useTranslation } from 'react-i18next';
import Upgrade from '../../components/pro/Upgrade';
import type { ScreenProps } from '../../navigation/params';

export default function UpgradeScreen({ route }: ScreenProps<'Upgrade'>) {
  const { t } = useTranslation();
  return <Upgrade title={t('pro.name')} feature={route.params?.feature} />;
}
