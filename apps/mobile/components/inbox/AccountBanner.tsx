import { MAILBOX_SCOPES } from '@fourmost/core/mailbox';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import Unplug from '@lucide/icons/icons/unplug';
import { useTranslation } from '../../hooks/useTranslation';
import type { Connection } from '../../services/inbox/connection';
import type { InboxProblem } from '../../services/inbox/problems';
import { Banner } from '../common/Banner';
import { PROVIDER_NAMES } from './providers';
import { useConnect } from './useConnect';

const MENDED_BY_RECONNECTING: InboxProblem[] = ['scopeMissing', 'tokenRejected'];

/** What is wrong with one account, if anything. Where reconnecting helps, pressing it does that. */
export function AccountBanner({ provider, accountEmail, scopes, state, problem }: Connection) {
  const { t } = useTranslation();
  const { connect } = useConnect();
  const names = { account: accountEmail, provider: PROVIDER_NAMES[provider] };
  const unticked = MAILBOX_SCOPES.find((scope) => !scopes.includes(scope));
  const reconnecting = (message: string) => (
    <Banner
      icon={Unplug}
      color="warning"
      message={message}
      onPress={() => connect(provider, accountEmail)}
    />
  );

  if (state === 'EXPIRED') return reconnecting(t('inbox.expired', names));
  if (problem && problem !== 'offline') {
    const message = `${accountEmail}: ${t(`inbox.problems.${problem}`, names)}`;
    if (MENDED_BY_RECONNECTING.includes(problem)) return reconnecting(message);
    return <Banner icon={TriangleAlert} color="warning" message={message} />;
  }
  if (unticked && state === 'CONNECTED')
    return reconnecting(t(`inbox.unticked.${unticked}`, names));
  return null;
}
