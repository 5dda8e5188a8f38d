import type { SyncEngine } from '@fourmost/sync';
import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/createServices';
import type { RootState } from './rootReducer';

/** What thunks and listeners are handed beside the state. */
export interface Runtime {
  services: Services;
  /** The signed-in account's running parts. */
  account: { userId: string; engine: SyncEngine; stopListening(): void } | null;
}

export type AppThunk<T = void> = ThunkAction<T, RootState, Runtime, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type Listen = TypedStartListening<RootState, AppDispatch, Runtime>;
