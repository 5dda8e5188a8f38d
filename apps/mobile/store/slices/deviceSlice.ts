import { dayOf, type Day } from '@fourmost/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({
    online: true,
    today: dayOf(Date.now()),
    launchedAt: new Date().toISOString(),
  }),
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    dayChanged(state, { payload }: PayloadAction<Day>) {
      state.today = payload;
    },
  },
});

export const { connectionChanged, dayChanged } = deviceSlice.actions;
export const cameToForeground = createAction('device/cameToForeground');
