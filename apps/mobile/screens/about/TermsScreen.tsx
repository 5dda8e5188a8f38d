import Crown from '@lucide/icons/icons/crown';
import Handshake from '@lucide/icons/icons/handshake';
import Sparkles from '@lucide/icons/icons/sparkles';
import UserCheck from '@lucide/icons/icons/user-check';
import { Passage } from '../../components/about/Passage';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/params';

const TERMS = [
  { name: 'yours', icon: UserCheck },
  { name: 'pro', icon: Crown },
  { name: 'ai', icon: Sparkles },
  { name: 'fairUse', icon: Handshake },
] as const;

export default function TermsScreen({ navigation }: ScreenProps<'Terms'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.terms.title')} width="form">
      {TERMS.map(({ name, icon }) => (
        <Passage
          key={name}
          icon={icon}
          title={t(`about.terms.${name}.title`)}
          text={t(`about.terms.${name}.text`)}
        />
      ))}
      <Button
        variant="outline"
        label={t('about.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
