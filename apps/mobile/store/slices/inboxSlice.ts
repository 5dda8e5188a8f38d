import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import type { Connection } from '../../services/inbox/connection';
import { rootReducer } from '../rootReducer';
import { signedOut } from './sessionSlice';

interface InboxState {
  /** Null until they have been read from the device. */
  connections: Connection[] | null;
}

const initialState: InboxState = { connections: null };

const slice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    connectionsChanged: (_, { payload }: PayloadAction<Connection[]>) => ({ connections: payload }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: { selectConnections: (state) => state.connections },
});

declare module '../rootReducer' {
  interface LazySlices extends WithSlice<typeof slice> {}
}

export const { connectionsChanged } = slice.actions;
export const { selectConnections } = slice.injectInto(rootReducer).selectors;
