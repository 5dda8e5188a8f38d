import Mic from '@lucide/icons/icons/mic';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectCanReachAi } from '../../store/slices/assistantSlice';
import { IconButton } from '../common/IconButton';

export function VoiceButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useAppSelector(selectCanReachAi)) return null;
  return (
    <IconButton
      outlined
      icon={Mic}
      label={t('voice.title')}
      onPress={() => navigation.navigate('Voice')}
    />
  );
}
