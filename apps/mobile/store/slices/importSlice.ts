import type { ApiError, Save } from '@fourmost/core';
import type { ImportPlan } from '@fourmost/core/import';
import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../rootReducer';
import { signedOut } from './sessionSlice';

/** The latest import. It outlives its screen, so the user can look around and still undo it. */
export interface ImportRun extends Pick<ImportPlan, 'added' | 'waiting'> {
  fileName: string;
  phase: 'saving' | 'saved' | 'undoing';
  /** From 0 to 1. */
  progress: number;
  undo: Save[];
  /** Why it stopped short. */
  error?: ApiError;
}

const importSlice = createSlice({
  name: 'importRun',
  initialState: null as ImportRun | null,
  reducers: {
    importStarted: (_, { payload }: PayloadAction<ImportRun>) => payload,
    importAdvanced: (run, { payload }: PayloadAction<Partial<ImportRun>>) =>
      run && { ...run, ...payload },
    importUndone: () => null,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => null),
});

declare module '../rootReducer' {
  interface LazySlices extends WithSlice<typeof importSlice> {}
}

export const { importStarted, importAdvanced, importUndone } = importSlice.actions;
export const { selectSlice: selectImportRun } = importSlice.injectInto(rootReducer);
