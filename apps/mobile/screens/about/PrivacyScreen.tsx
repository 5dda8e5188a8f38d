import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Inbox from 'lucide-react-native/icons/inbox';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Passage } from '../../components/about/Passage';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import type { ScreenProps } from '../../navigation/params';

const PLACES = [
  { name: 'server', icon: Cloud },
  { name: 'device', icon: Smartphone },
  { name: 'ai', icon: Sparkles },
  { name: 'mail', icon: Inbox },
  { name: 'stores', icon: CreditCard },
  { name: 'nowhere', icon: EyeOff },
] as const;

export default function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.privacy.title')} width="form">
      {PLACES.map(({ name, icon }) => (
        <Passage
          key={name}
          icon={icon}
          title={t(`about.privacy.${name}.title`)}
          text={t(`about.privacy.${name}.text`)}
        />
      ))}
      <Button
        variant="outline"
        label={t('about.deletion.title')}
        onPress={() => navigation.navigate('AccountDeletion')}
      />
    </Screen>
  );
}
