import type { SyncStatus } from '@fourmost/sync';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const initialState: SyncStatus = {
  unsent: 0,
  link: 'reachable',
  failures: [],
  storageFailed: false,
  hasUnreadable: false,
  hasData: false,
  hasHistory: false,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: { syncStatusChanged: (_, { payload }: PayloadAction<SyncStatus>) => payload },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { syncStatusChanged } = syncSlice.actions;
