import { Upgrade } from '../../components/pro/ProGate';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';
import { PRO_FEATURES } from '../../navigation/routes/pro.routes';

export default function UpgradeScreen({ route, navigation }: ScreenProps<'Upgrade'>) {
  const { t } = useTranslation();
  return (
    <Upgrade
      title={t('pro.name')}
      feature={PRO_FEATURES.find((feature) => feature === route.params?.feature)}
      onUnlocked={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
