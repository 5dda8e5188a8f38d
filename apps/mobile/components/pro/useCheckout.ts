import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import Clock from '@lucide/icons/icons/clock';
import { useState } from 'react';
import { useFeedback, type Question } from '../../hooks/useFeedback';
import { useUser } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { failureText } from '../../locales/errorText';
import type { BillingOutcome } from '../../services/billing/billing';
import { refusalIn } from '../../services/billing/delivery';
import { withEngine } from '../../store/engine';

type Errand = 'purchase' | 'restore';

/** Buys or restores Pro. Whatever the user might worry about is said in a dialog, which stays. */
export function useCheckout(onUnlocked?: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing, haptics } = useServices();
  const { confirm, notify } = useFeedback();
  const { id: userId } = useUser();
  const [busyWith, setBusyWith] = useState<Errand | null>(null);

  const explain = (news: Omit<Question, 'confirmLabel'>) =>
    void confirm({ ...news, confirmLabel: t('common.close'), cancelLabel: null });

  async function report(outcome: BillingOutcome) {
    if (outcome === 'cancelled') return notify({ message: t('pro.outcomes.cancelled') });
    if (outcome === 'purchased' || outcome === 'restored') {
      await dispatch(withEngine((engine) => engine.syncNow()));
      haptics.succeed();
      notify({ message: t(`pro.outcomes.${outcome}`) });
      return onUnlocked?.();
    }
    explain({
      icon: outcome === 'pending' || outcome === 'undelivered' ? Clock : CircleAlert,
      title: t(`pro.outcomes.${outcome}.title`),
      message: t(`pro.outcomes.${outcome}.message`),
    });
  }

  async function run(errand: Errand) {
    if (busyWith) return;
    setBusyWith(errand);
    try {
      await report(await billing[errand](userId));
    } catch (thrown) {
      const reason = refusalIn(thrown);
      if (reason === 'pending') return await report('pending');
      explain({
        icon: CircleAlert,
        color: 'warning',
        title: t('pro.refusals.title'),
        message: reason ? t(`pro.refusals.${reason}`) : failureText(t, thrown),
      });
    } finally {
      setBusyWith(null);
    }
  }

  return { busyWith, purchase: () => run('purchase'), restore: () => run('restore') };
}
