import type { Day, LimitedQuadrant, Locale } from '@fourmost/core';
import type { Accent, Scheme } from '@fourmost/theme';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recordsChanged } from './recordsSlice';

/** This device's own choices. They are not synced and outlive a sign-out. */
export interface Preferences {
  theme: Scheme | 'system';
  accent: Accent;
  /** The last account's language, or one chosen on Sign-in. Null follows the device. */
  locale: Locale | null;
  onboarded: boolean;
  /** The day on which the offer of a waiting task was last put off, by quadrant. */
  offersPutOff: Partial<Record<LimitedQuadrant, Day>>;
  contactOrder: 'name' | 'lastContact';
  dueReminders: boolean;
  reviewReminder: boolean;
  reminderHour: number;
  lockScreenTitles: boolean;
  /** Speech input would set single keys off by accident. */
  shortcuts: boolean;
}

const initialState: Preferences = {
  theme: 'system',
  accent: 'blue',
  locale: null,
  onboarded: false,
  offersPutOff: {},
  contactOrder: 'name',
  dueReminders: false,
  reviewReminder: false,
  reminderHour: 9,
  lockScreenTitles: false,
  shortcuts: true,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(recordsChanged, (state, { payload }) => {
      state.locale = payload.user.locale;
    }),
});

export const { preferencesChanged } = preferencesSlice.actions;
