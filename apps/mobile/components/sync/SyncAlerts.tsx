import type { FailedSave } from '@fourmost/sync';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { useFailureActions } from './useFailureActions';

/** Tells of a refused edit or a failed write as it happens, whichever screen is open. */
export function SyncAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notify } = useFeedback();
  const { offerLater } = useFailureActions();
  const failures = useAppSelector(({ sync }) => sync.failures);
  const storageFailed = useAppSelector(({ sync }) => sync.storageFailed);
  // Failures from before this were announced in an earlier run.
  const launchedAt = useAppSelector(({ device }) => device.launchedAt);
  const announced = useRef(new Set<string>());
  useUnloadWarning(useAppSelector(({ sync }) => sync.storageFailed && sync.unsent > 0));

  const action = { label: t('common.show'), onPress: () => navigation.navigate('Sync') };

  const announceFailures = useEffectEvent(async (fresh: FailedSave[]) => {
    let count = fresh.length;
    for (const failure of fresh) {
      const full = failure.error.details?.full;
      if (!full) continue;
      // One Cancel ends the questions. The rest wait on the Sync screen.
      if (!(await offerLater(failure, full))) break;
      count -= 1;
    }
    if (count > 0) notify({ message: t('sync.failed.count', { count }), action });
  });
  const announceStorage = useEffectEvent(() =>
    notify({ message: t('sync.storage.title'), action }),
  );

  useEffect(() => {
    const fresh = failures.filter(
      ({ id, failedAt }) => failedAt >= launchedAt && !announced.current.has(id),
    );
    for (const { id } of fresh) announced.current.add(id);
    void announceFailures(fresh);
  }, [failures, launchedAt]);

  useEffect(() => {
    if (storageFailed) announceStorage();
  }, [storageFailed]);

  return null;
}
