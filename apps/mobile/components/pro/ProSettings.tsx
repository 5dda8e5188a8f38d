import { dayOf } from '@fourmost/core';
import CreditCard from '@lucide/icons/icons/credit-card';
import Crown from '@lucide/icons/icons/crown';
import ExternalLink from '@lucide/icons/icons/external-link';
import LockOpen from '@lucide/icons/icons/lock-open';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { useNavigation } from '@react-navigation/native';
import { useDates } from '../../hooks/useDates';
import { useFeedback } from '../../hooks/useFeedback';
import { usePro } from '../../hooks/usePro';
import { useUser } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { failureText } from '../../locales/errorText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SettingsCard } from '../common/SettingsCard';
import { Spinner } from '../common/Spinner';
import { useBillingAnswer } from './useBillingAnswer';
import { useCheckout } from './useCheckout';

export function ProSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { billing } = useServices();
  const { notify } = useFeedback();
  const { status } = usePro();
  const { proUntil } = useUser();
  const { busyWith, restore } = useCheckout();
  const subscription = useBillingAnswer(billing.getStatus).answer?.subscription;

  function describeTerm() {
    const on = (instant: string) => ({ date: dates.date(dayOf(instant)) });
    if (!proUntil) return t('pro.never.detail');
    if (status === 'lapsed') return t('pro.lapsed.ended', on(proUntil));
    if (!subscription) return null;
    return t(
      subscription.renews ? 'pro.active.renews' : 'pro.active.ends',
      on(subscription.expiresAt),
    );
  }

  return (
    <SettingsCard icon={Crown} color="warning" title={t('pro.name')}>
      <ListRow
        title={t(`pro.${status}.status`)}
        color={status === 'active' ? 'success' : undefined}
        subtitle={describeTerm()}
      />
      {status !== 'active' && (
        <ListRow
          icon={LockOpen}
          color="primary"
          title={t(status === 'never' ? 'pro.upgrade' : 'pro.lapsed.buy')}
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
      {subscription && (
        <ListRow
          icon={CreditCard}
          title={t('pro.manage')}
          trailing={<Icon icon={ExternalLink} size={18} />}
          onPress={() =>
            billing
              .manage(subscription)
              .catch((thrown) => notify({ message: failureText(t, thrown) }))
          }
        />
      )}
      <ListRow
        icon={RotateCcw}
        title={t('pro.restore')}
        trailing={busyWith && <Spinner size={18} aria-label={t('common.loading')} />}
        onPress={restore}
      />
    </SettingsCard>
  );
}
