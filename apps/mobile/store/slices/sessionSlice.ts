import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  phase: 'starting' | 'signedOut' | 'signedIn';
  /** The account whose token the server stopped taking. Its queue waits for it. */
  expiredEmail: string | null;
  /** Carried from Sign-in to the code screens, and kept out of their URLs. */
  typedEmail: string;
  /** What keeps the signed-in account from being used here. */
  obstacle: 'otherTab' | 'storage' | null;
}

const initialState: SessionState = {
  phase: 'starting',
  expiredEmail: null,
  typedEmail: '',
  obstacle: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** The account's records are in the store: after a sign-in, and at each start. */
    signedIn: (): SessionState => ({ ...initialState, phase: 'signedIn' }),
    /** Every slice that holds something of the user's resets on this. */
    signedOut: (_, { payload }: PayloadAction<{ expiredEmail?: string }>): SessionState => ({
      ...initialState,
      phase: 'signedOut',
      expiredEmail: payload.expiredEmail ?? null,
    }),
    obstacleMet(state, { payload }: PayloadAction<SessionState['obstacle']>) {
      state.obstacle = payload;
    },
    emailTyped(state, { payload }: PayloadAction<string>) {
      state.typedEmail = payload;
    },
  },
});

export const { signedIn, signedOut, obstacleMet, emailTyped } = sessionSlice.actions;
