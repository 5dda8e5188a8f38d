import type { MailProvider } from '@fourmost/core/mailbox';
import Unplug from '@lucide/icons/icons/unplug';
import { useState } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { usePro } from '../../hooks/usePro';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { problemOf, type InboxProblem } from '../../services/inbox/problems';
import { openMailboxes } from '../../store/mailboxes';
import { PROVIDER_NAMES } from './providers';

/** Takes the user through a provider's consent page, and says how it went. */
export function useConnect() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { inbox } = useServices();
  const { notify, confirm } = useFeedback();
  const { requirePro } = usePro();
  const [isConnecting, setConnecting] = useState(false);

  function explain(problem: InboxProblem | 'windowBlocked', provider: MailProvider) {
    const message = t(`inbox.problems.${problem}`, { provider: PROVIDER_NAMES[provider] });
    if (problem === 'cancelled') {
      // Leaving Microsoft's page about admin approval can look just like cancelling.
      return notify({ message: provider === 'MICROSOFT' ? t('inbox.cancelledOrAdmin') : message });
    }
    void confirm({
      icon: Unplug,
      color: 'warning',
      title: t('inbox.notConnected'),
      message,
      confirmLabel: t('common.close'),
      cancelLabel: null,
    });
  }

  /** `loginHint` is the address of an account that is being reconnected. */
  async function connect(provider: MailProvider, loginHint?: string) {
    if (!requirePro('inbox')) return;
    try {
      const consent = await inbox.askConsent({ provider, loginHint });
      if (consent === 'alreadyAsking') return;
      if (consent === 'windowBlocked') return explain(consent, provider);
      setConnecting(true);
      const mailboxes = await dispatch(openMailboxes());
      if (!mailboxes) return;
      const { accountEmail } = await mailboxes.add(consent);
      notify({ message: t('inbox.connected', { account: accountEmail }) });
      // Whatever the answer, the provider can still give the events.
      await inbox.deviceCalendar?.askAccess().catch(() => undefined);
      void mailboxes.refresh();
    } catch (thrown) {
      explain(problemOf(thrown), provider);
    } finally {
      setConnecting(false);
    }
  }

  return { connect, isConnecting };
}
