import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { PROVIDERS } from '../../services/ai/providers';
import { ListRow } from '../common/ListRow';
import { SettingsCard } from '../common/SettingsCard';
import { useAiSetup } from './useAiSetup';

export function AssistantSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setup = useAiSetup();
  return (
    <SettingsCard icon={Sparkles} title={t('assistant.title')}>
      <ListRow
        icon={KeyRound}
        title={t('assistant.settings.title')}
        value={
          setup && (setup.provider ? PROVIDERS[setup.provider].name : t('assistant.settings.noKey'))
        }
        onPress={() => navigation.navigate('AiSettings')}
      />
    </SettingsCard>
  );
}
