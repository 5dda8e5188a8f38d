import Cloud from '@lucide/icons/icons/cloud';
import CreditCard from '@lucide/icons/icons/credit-card';
import EyeOff from '@lucide/icons/icons/eye-off';
import Inbox from '@lucide/icons/icons/inbox';
import Smartphone from '@lucide/icons/icons/smartphone';
import Sparkles from '@lucide/icons/icons/sparkles';
import { Passage } from '../../components/about/Passage';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { useTranslation } from '../../hooks/useTranslation';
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
