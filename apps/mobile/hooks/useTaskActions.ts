import { deleting, fitTitle, type Quadrant, type Task } from '@fourmost/core';
import { archiving, completing, moving, reopening } from '@fourmost/core/tasks';
import Trash from '@lucide/icons/icons/trash';
import { t } from 'i18next';
import { useMemo } from 'react';
import type { RootState } from '../store/rootReducer';
import { selectRecord, selectStepsOf } from '../store/selectors/records';
import { useFeedback } from './useFeedback';
import { useSave } from './useSave';
import { useServices } from './useServices';
import { useGetState } from './useStore';

/** Short enough that a snackbar has room for the rest of its sentence. */
const named = (task: Task) => ({ title: fitTitle(task.title, 48).title });

/** What can be done to a task from any screen. Each resolves with whether it was done. */
export function useTaskActions() {
  const save = useSave();
  const getState = useGetState();
  const { confirm } = useFeedback();
  const { haptics } = useServices();

  return useMemo(() => {
    /** A `message` for `save`: the task's name and where it went. */
    const whereItWent = (id: string) => (state: RootState) => {
      const task = selectRecord(state, 'task', id);
      if (task?.status !== 'OPEN') return t('tasks.notices.saved');
      return t('tasks.notices.placed', {
        ...named(task),
        quadrant: t(`common.quadrants.${task.quadrant}`),
      });
    };

    return {
      whereItWent,
      complete(task: Task) {
        const state = getState();
        haptics.succeed();
        return save(completing(task, selectStepsOf(state, task.id), state.device.today), {
          message: t('tasks.notices.completed', named(task)),
        });
      },
      archive: (task: Task) =>
        save(archiving(task), { message: t('tasks.notices.archived', named(task)) }),
      reopen: (task: Task) => save(reopening(task), { message: whereItWent(task.id) }),
      move: (task: Task, to: Quadrant) => save(moving(task, to), { message: whereItWent(task.id) }),
      async remove(task: Task) {
        const isSure = await confirm({
          icon: Trash,
          color: 'danger',
          title: t('tasks.delete.title'),
          message: t('tasks.delete.message', named(task)),
          confirmLabel: t('common.delete'),
        });
        return (
          isSure &&
          save(
            { intents: [deleting('task', task.id)] },
            { message: t('tasks.notices.deleted', named(task)) },
          )
        );
      },
    };
  }, [confirm, getState, haptics, save]);
}
