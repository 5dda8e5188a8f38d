import { combineSlices } from '@reduxjs/toolkit';
import { deviceSlice } from './slices/deviceSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { recordsReducer } from './slices/recordsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';

/**
 * A feature that loads on demand adds its slice here, and injects it into `rootReducer`.
 * @public
 */
export interface LazySlices {}

export const rootReducer = combineSlices(deviceSlice, preferencesSlice, sessionSlice, syncSlice, {
  records: recordsReducer,
}).withLazyLoadedSlices<LazySlices>();

export type RootState = ReturnType<typeof rootReducer>;
