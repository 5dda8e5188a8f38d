import { MAX_EDITS_PER_REQUEST, type Save } from '@fourmost/core';
import { breathe, type ImportPlan } from '@fourmost/core/import';
import { redirectedToLater } from '@fourmost/core/tasks';
import type { SyncEngine } from '@fourmost/sync';
import { importAdvanced, importStarted, importUndone, type ImportRun } from './slices/importSlice';
import type { AppDispatch, AppThunk } from './thunk';

const SLICE = MAX_EDITS_PER_REQUEST / 2;

/** Another device may have taken a place since the preview. */
function saveOrWait(engine: SyncEngine, slice: Save) {
  const outcome = engine.save(slice);
  const full = !outcome.ok && outcome.error.details?.full;
  return full ? engine.save(redirectedToLater(slice, full.quadrant)) : outcome;
}

async function saveInTurn(engine: SyncEngine, slices: readonly Save[], dispatch: AppDispatch) {
  const undo: Save[] = [];
  for (const slice of slices) {
    await breathe();
    const outcome = saveOrWait(engine, slice);
    if (!outcome.ok) return { undo, error: outcome.error };
    undo.unshift(outcome.undo);
    dispatch(importAdvanced({ progress: undo.length / slices.length }));
  }
  return { undo };
}

export const runImport =
  (fileName: string, { intents, added, waiting }: ImportPlan): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { account }) => {
    if (!account) return;
    const slices = Array.from({ length: Math.ceil(intents.length / SLICE) }, (_, index) => ({
      intents: intents.slice(index * SLICE, (index + 1) * SLICE),
    }));
    dispatch(importStarted({ fileName, added, waiting, phase: 'saving', progress: 0, undo: [] }));
    dispatch(
      importAdvanced({ phase: 'saved', ...(await saveInTurn(account.engine, slices, dispatch)) }),
    );
  };

/** Resolves with the refusal that stopped it, if one did. */
export const undoImport =
  ({ undo }: ImportRun): AppThunk<Promise<ImportRun['error']>> =>
  async (dispatch, _getState, { account }) => {
    if (!account) return;
    dispatch(importAdvanced({ phase: 'undoing', progress: 0 }));
    const { error } = await saveInTurn(account.engine, undo, dispatch);
    dispatch(error ? importAdvanced({ phase: 'saved' }) : importUndone());
    return error;
  };
