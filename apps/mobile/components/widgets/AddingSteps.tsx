import House from '@lucide/icons/icons/house';
import Lock from '@lucide/icons/icons/lock';
import { Platform } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

/** A browser cannot tell which phone its user has. */
const PHONES = (['ios', 'android'] as const).filter(
  (phone) => Platform.OS === phone || Platform.OS === 'web',
);

export function AddingSteps() {
  const { t } = useTranslation();
  return PHONES.map((phone) => (
    <Section key={phone} title={t(`widgets.adding.${phone}.title`)}>
      <RowCard>
        <ListRow
          icon={House}
          title={t('widgets.adding.homeScreen')}
          subtitle={t(`widgets.adding.${phone}.home`)}
        />
        <ListRow
          icon={Lock}
          title={t('widgets.kinds.lockScreen.name')}
          subtitle={t(`widgets.adding.${phone}.lock`)}
        />
      </RowCard>
    </Section>
  ));
}
