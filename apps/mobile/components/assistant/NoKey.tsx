import KeyRound from '@lucide/icons/icons/key-round';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';

export function NoKey({ fillsScreen }: { fillsScreen?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('AiSettings');
  return fillsScreen ? (
    <EmptyState
      icon={KeyRound}
      title={t('assistant.noKey.title')}
      message={t('assistant.noKey.message')}
      action={{ label: t('assistant.openSettings'), onPress }}
    />
  ) : (
    <Banner icon={KeyRound} message={t('assistant.noKey.banner')} onPress={onPress} />
  );
}
