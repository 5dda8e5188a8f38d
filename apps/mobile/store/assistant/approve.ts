import { apiError, type Save } from '@fourmost/core';
import { approving, failing, isUndecided } from '@fourmost/core/assistant';
import { selectRecord, selectStepsOf } from '../selectors/records';
import type { AppThunk } from '../thunk';

/** Applies a suggestion and returns its Undo, or marks it FAILED with the reason. */
export const approve =
  (id: string): AppThunk<Save | null> =>
  (_dispatch, getState, { account }) => {
    const state = getState();
    const suggestion = selectRecord(state, 'suggestion', id);
    if (!account || !suggestion || !isUndecided(suggestion)) return null;

    const approval = approving(suggestion, {
      task: selectRecord(state, 'task', suggestion.taskId),
      steps: selectStepsOf(state, suggestion.taskId),
      now: Date.now(),
    });
    const outcome = approval && account.engine.save(approval);
    if (outcome?.ok) return outcome.undo;
    account.engine.save(failing(suggestion, outcome?.error ?? apiError('TASK_NOT_OPEN')));
    return null;
  };
