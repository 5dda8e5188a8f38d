import type { Save, Task } from '@fourmost/core';
import { REVIEW_ACTIONS, reviewing, type Outcome, type ReviewAction } from '@fourmost/core/review';
import { archiving, completing, editingTask, moving } from '@fourmost/core/tasks';
import { useState } from 'react';
import { useToday } from '../../hooks/useDates';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../hooks/useTranslation';
import { selectStepsOf } from '../../store/selectors/records';
import { ActionBar } from '../common/ActionBar';
import { DaySheet } from '../common/DaySheet';
import { MoveSheet } from '../tasks/MoveSheet';
import { ACTION_ICONS } from './actionIcons';

const reviewedNow = (task: Task, change: Save) => reviewing(task.id, change, Date.now());

export function ReviewActions({ task, onDone }: { task: Task; onDone(outcome: Outcome): void }) {
  const { t } = useTranslation();
  const save = useSave();
  const today = useToday();
  const { haptics } = useServices();
  const steps = useAppSelector((state) => selectStepsOf(state, task.id));
  const [picking, setPicking] = useState<ReviewAction | null>(null);

  function apply(action: ReviewAction, change: Save) {
    haptics.select();
    void save(reviewedNow(task, change), { onSaved: (undo) => onDone({ action, undo }) });
  }

  const handlers: Record<ReviewAction, () => void> = {
    KEEP: () => apply('KEEP', editingTask(task, {})),
    RESCHEDULE: () => setPicking('RESCHEDULE'),
    MOVE: () => setPicking('MOVE'),
    COMPLETE: () => apply('COMPLETE', completing(task, steps, today)),
    ARCHIVE: () => apply('ARCHIVE', archiving(task)),
  };

  return (
    <>
      <ActionBar
        about={task.title}
        actions={REVIEW_ACTIONS.map((action) => ({
          icon: ACTION_ICONS[action],
          label: t(`review.actions.${action}`),
          onPress: handlers[action],
        }))}
      />
      {picking === 'RESCHEDULE' && (
        <DaySheet
          title={t('review.actions.RESCHEDULE')}
          value={task.dueDate}
          onPick={(dueDate) => apply('RESCHEDULE', editingTask(task, { dueDate }))}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'MOVE' && (
        <MoveSheet
          current={task.quadrant}
          onPick={(quadrant) => apply('MOVE', moving(task, quadrant))}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
