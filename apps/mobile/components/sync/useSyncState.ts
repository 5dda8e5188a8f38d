import CloudCheck from '@lucide/icons/icons/cloud-check';
import CloudOff from '@lucide/icons/icons/cloud-off';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootState } from '../../store/rootReducer';

const LOOKS = {
  synced: { icon: CloudCheck, color: 'success' },
  sending: { icon: CloudUpload, color: 'primary' },
  offline: { icon: CloudOff, color: 'muted' },
  unreachable: { icon: CloudOff, color: 'muted' },
} as const;

export function selectSyncState({ device, sync }: RootState): keyof typeof LOOKS {
  if (!device.online) return 'offline';
  if (sync.link !== 'reachable') return 'unreachable';
  return sync.unsent > 0 ? 'sending' : 'synced';
}

/** How sync stands, with its icon and words: "Offline · 3 edits unsent". */
export function useSyncState() {
  const { t } = useTranslation();
  const state = useAppSelector(selectSyncState);
  const count = useAppSelector(({ sync }) => sync.unsent);
  const title = t(`sync.states.${state}.title`);
  return {
    state,
    ...LOOKS[state],
    title: count > 0 ? `${title} · ${t('sync.unsent', { count })}` : title,
    message: t(`sync.states.${state}.message`),
  };
}
