import type { Save, Task } from '@fourmost/core';
import { redirectedToLater } from '@fourmost/core/tasks';
import { t } from 'i18next';
import { useMemo } from 'react';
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
  /** Hands over the Undo, for a screen that offers it in a place of its own. */
  onSaved?(undo: Save): void;
  /** From `useSeenAtOpen`. */
  seen?: number;
}

function taskIn({ intents }: Save, state: RootState): Partial<Task> {
  const intent = intents.find(({ entity }) => entity === 'task');
  return { ...selectRecord(state, 'task', intent?.id), ...intent?.fields };
}

/**
 * The one way that a screen changes records. The change is drawn before the call returns; a
 * full quadrant or another refusal is put to the user. Several saves share one Undo. Resolves with
 * whether it was saved.
 */
export function useSave() {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const feedback = useFeedback();
  const { haptics } = useServices();

  return useMemo(() => {
    /** Resolves with what would undo it, or null if it was not saved. */
    async function apply(wanted: Save, seen?: number): Promise<Save | null> {
      const outcome = dispatch(withEngine((engine) => engine.save(wanted, seen)));
      if (!outcome) return null;
      if (outcome.ok) return outcome.undo;

      haptics.warn();
      const full = outcome.error.details?.full;
      if (!full) {
        feedback.notify({ message: errorText(t, outcome.error) });
        return null;
      }
      const { title: taskTitle, projectId } = taskIn(wanted, getState());
      const waits = await feedback.confirmLater({ full, taskTitle, projectId });
      return waits ? apply(redirectedToLater(wanted, full.quadrant), seen) : null;
    }

    return async function save(
      wanted: Save | Save[],
      { message, onUndo, onSaved, seen }: SaveOptions = {},
    ): Promise<boolean> {
      const undos: Save[] = [];
      for (const part of [wanted].flat()) {
        const undo = await apply(part, seen);
        if (!undo) return false;
        undos.unshift(undo);
        onSaved?.(undo);
      }
      if (message) {
        feedback.notify({
          message: typeof message === 'string' ? message : message(getState()),
          action: {
            label: t('common.undo'),
            onPress: async () => (await save(undos)) && onUndo?.(),
          },
        });
      }
      return true;
    };
  }, [dispatch, feedback, getState, haptics]);
}
