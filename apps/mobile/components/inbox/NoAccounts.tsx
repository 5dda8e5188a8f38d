import Inbox from '@lucide/icons/icons/inbox';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from '../common/EmptyState';
import { ConnectFlow } from './ConnectFlow';

export function NoAccounts() {
  const { t } = useTranslation();
  return (
    <ConnectFlow>
      {(button) => (
        <EmptyState
          icon={Inbox}
          title={t('inbox.empty.title')}
          message={t('inbox.empty.message')}
          action={button}
        />
      )}
    </ConnectFlow>
  );
}
