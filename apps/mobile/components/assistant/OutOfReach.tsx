import Hourglass from '@lucide/icons/icons/hourglass';
import WifiOff from '@lucide/icons/icons/wifi-off';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';

/** Stands where the AI actions were, offline or after a timeout. */
export function OutOfReach({ fillsScreen }: { fillsScreen?: boolean }) {
  const { t } = useTranslation();
  const cause = useAppSelector((state) => (state.device.online ? 'paused' : 'offline'));
  const shared = {
    icon: cause === 'paused' ? Hourglass : WifiOff,
    color: 'warning',
    message: t(`assistant.${cause}.message`),
  } as const;
  return fillsScreen ? (
    <EmptyState {...shared} title={t(`assistant.${cause}.title`)} />
  ) : (
    <Banner {...shared} />
  );
}
