import type { FullQuadrant, Save } from '@fourmost/core';
import { redirectedToLater } from '@fourmost/core/tasks';
import type { FailedSave } from '@fourmost/sync';
import Trash from '@lucide/icons/icons/trash';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch, useGetState } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { errorText } from '../../locales/errorText';
import { withEngine } from '../../store/engine';
import { describeFailure } from './describeFailure';

/** The ways out for an edit that the server refused. */
export function useFailureActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const feedback = useFeedback();

  function retry(failure: FailedSave, revised?: Save) {
    const outcome = dispatch(withEngine((engine) => engine.retry(failure.id, revised)));
    if (outcome && !outcome.ok) feedback.notify({ message: errorText(t, outcome.error) });
    return outcome?.ok;
  }

  function saveToLater(failure: FailedSave, full: FullQuadrant) {
    if (!retry(failure, redirectedToLater(failure, full.quadrant))) return;
    const title = describeFailure(failure, getState()).name;
    const quadrant = t('common.quadrants.LATER');
    feedback.notify({ message: t('tasks.notices.placed', { title, quadrant }) });
  }

  /** Resolves with whether the user took the offer. If not, the failure stays. */
  async function offerLater(failure: FailedSave, full: FullQuadrant) {
    const { name: taskTitle, projectId } = describeFailure(failure, getState());
    const waits = await feedback.confirmLater({ full, taskTitle, projectId });
    if (waits) saveToLater(failure, full);
    return waits;
  }

  async function discard({ id }: FailedSave) {
    const isSure = await feedback.confirm({
      icon: Trash,
      color: 'danger',
      title: t('sync.failed.discardTitle'),
      message: t('sync.failed.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isSure) dispatch(withEngine((engine) => engine.discard(id)));
  }

  return { retry, saveToLater, offerLater, discard };
}
