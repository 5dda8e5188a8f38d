import KeyRound from '@lucide/icons/icons/key-round';
import Sparkles from '@lucide/icons/icons/sparkles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation';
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
