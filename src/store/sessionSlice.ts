import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Account} from '@stublight/domain/account/accountSchemas';
import type {Session} from '@stublight/domain/account/authSchemas';

export interface SessionState {
  token: string | null;
  account: Account | null;
  /** The server refuses the token. The diary stays usable and its queue is kept. */
  isExpired: boolean;
  /** True from sign-in until the user has passed the optional streaming step. */
  isOnboarding: boolean;
}

const initialState: SessionState = {
  token: null,
  account: null,
  isExpired: false,
  isOnboarding: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _,
      {payload}: PayloadAction<Session & {isOnboarding: boolean}>,
    ): SessionState => ({...payload, isExpired: false}),
    onboardingFinished(state): void {
      state.isOnboarding = false;
    },
    accountReceived(state, {payload}: PayloadAction<Account>): void {
      if (state.account?.id === payload.id) state.account = payload;
    },
    sessionExpired(state): void {
      state.isExpired = state.token !== null;
    },
    sessionEnded: (): SessionState => initialState,
  },
});

export const {
  sessionStarted,
  onboardingFinished,
  accountReceived,
  sessionExpired,
  sessionEnded,
} = sessionSlice.actions;
