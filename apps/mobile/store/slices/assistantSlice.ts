import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import type { Provider } from '../../services/ai/providers';
import { rootReducer, type RootState } from '../rootReducer';
import { signedOut } from './sessionSlice';

/** What screens may know of the saved keys. The secrets never enter the store. */
export interface AiSetup {
  provider: Provider | null;
  /** The model of each provider that has a key. */
  models: Partial<Record<Provider, string>>;
}

interface AssistantState {
  /** Null until it has been read from the device. */
  setup: AiSetup | null;
  /** True for a while after a provider timed out. */
  isPaused: boolean;
  /** The question being typed. It stays here until it has been answered. */
  draft: string;
}

const initialState: AssistantState = { setup: null, isPaused: false, draft: '' };

const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    setupChanged(state, { payload }: PayloadAction<AiSetup>) {
      state.setup = payload;
    },
    pauseChanged(state, { payload }: PayloadAction<boolean>) {
      state.isPaused = payload;
    },
    draftTyped(state, { payload }: PayloadAction<string>) {
      state.draft = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

declare module '../rootReducer' {
  interface LazySlices extends WithSlice<typeof assistantSlice> {}
}

export const { setupChanged, pauseChanged, draftTyped } = assistantSlice.actions;

const selectAssistant = assistantSlice.injectInto(rootReducer).selectSlice;
export const selectAiSetup = (state: RootState) => selectAssistant(state).setup;
export const selectDraft = (state: RootState) => selectAssistant(state).draft;

/** While this is false, whatever would call a provider is hidden. */
export const selectCanReachAi = (state: RootState) =>
  state.device.online && !selectAssistant(state).isPaused;
