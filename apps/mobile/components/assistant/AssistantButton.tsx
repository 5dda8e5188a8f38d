import Sparkles from '@lucide/icons/icons/sparkles';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectFailedCount } from '../../store/selectors/suggestions';
import { selectCanReachAi } from '../../store/slices/assistantSlice';
import { IconButton } from '../common/IconButton';

/** Its count tells of approvals that failed, which the server may say long after the tap. */
export function AssistantButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectFailedCount);
  if (!useAppSelector(selectCanReachAi)) return null;
  return (
    <IconButton
      icon={Sparkles}
      label={count > 0 ? t('assistant.withFailures', { count }) : t('assistant.title')}
      count={count}
      onPress={() => navigation.navigate('Assistant')}
    />
  );
}
