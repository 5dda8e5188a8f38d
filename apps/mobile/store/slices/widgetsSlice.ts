import type { WidgetSnapshot } from '@fourmost/core/widgets';
import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../rootReducer';
import { signedOut } from './sessionSlice';

const initialState: { snapshot: WidgetSnapshot | null } = { snapshot: null };

/** The snapshot as it stands in storage, for the previews. */
const widgetsSlice = createSlice({
  name: 'widgets',
  initialState,
  reducers: {
    snapshotSaved: (_, { payload }: PayloadAction<WidgetSnapshot>) => ({ snapshot: payload }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

declare module '../rootReducer' {
  interface LazySlices extends WithSlice<typeof widgetsSlice> {}
}

export const { snapshotSaved } = widgetsSlice.injectInto(rootReducer).actions;
