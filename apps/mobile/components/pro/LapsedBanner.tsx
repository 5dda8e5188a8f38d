import Lock from '@lucide/icons/icons/lock';
import { useNavigation } from '@react-navigation/native';
import { usePro } from '../../hooks/usePro';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';

/** Says why nothing can be added, and leads to renewing. Draws nothing unless Pro has lapsed. */
export function LapsedBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (usePro().status !== 'lapsed') return null;
  return (
    <Banner
      icon={Lock}
      color="warning"
      message={t('pro.lapsedBanner')}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}
