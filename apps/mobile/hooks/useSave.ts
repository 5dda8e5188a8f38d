import type { Save, Task } from '@fourmost/core';
import { redirectedToLater } from '@fourmost/core/tasks';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../locales/errorText';
import { withEngine } from '../store/engine';
import type { RootState } from '../store/rootReducer';
import { selectRecord } from '../store/selectors/records';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useAppDispatch, useGetState } from './useStore';

interface SaveOptions {
  /** Confirms the save in the snackbar, with Undo. A function sees the state after the save. */
  message?: string | ((state: RootState) => string);
  onUndo?(): void;
  /** From `useSeenAtOpen`. */
  seen?: number;
}

function taskIn({ intents }: Save, state: RootState): Partial<Task> {
  const intent = intents.find(({ entity }) => entity === 'task');
  return { ...selectRecord(state, 'task', intent?.id), ...intent?.fields };
}

/**
 * The one way that a screen changes records. The change is drawn before the call returns; a
 * full quadrant or another refusal is put to the user. Resolves with whether it was saved.
 */
export function useSave() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const feedback = useFeedback();
  const { haptics } = useServices();

  return useCallback(
    async function save(wanted: Save, options: SaveOptions = {}): Promise<boolean> {
      const { message, onUndo, seen } = options;
      const outcome = dispatch(withEngine((engine) => engine.save(wanted, seen)));
      if (!outcome) return false;

      if (outcome.ok) {
        const undo = async () => (await save(outcome.undo)) && onUndo?.();
        if (message) {
          feedback.notify({
            message: typeof message === 'string' ? message : message(getState()),
            action: { label: t('common.undo'), onPress: () => void undo() },
          });
        }
        return true;
      }

      haptics.warn();
      const full = outcome.error.details?.full;
      if (!full) {
        feedback.notify({ message: errorText(t, outcome.error) });
        return false;
      }
      const { title: taskTitle, projectId } = taskIn(wanted, getState());
      const waits = await feedback.confirmLater({ full, taskTitle, projectId });
      return waits && save(redirectedToLater(wanted, full.quadrant), options);
    },
    [dispatch, feedback, getState, haptics, t],
  );
}
