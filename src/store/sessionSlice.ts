import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Account} from '@stublight/domain/account/accountSchemas';
import type {Session} from '@stublight/domain/account/authSchemas';

/** Every reason but `expired` removes the diary from the device. */
type SessionEndReason =
  'expired' | 'signedOut' | 'revoked' | 'deleted' | 'deletedWithAppleToken';

export interface SessionState {
  token: string | null;
  account: Account | null;
  /** The server refuses the token. The diary stays usable and its queue is kept. */
  isExpired: boolean;
  /** True from sign-in until the user has passed the optional streaming step. */
  isOnboarding: boolean;
  endReason: SessionEndReason | null;
  /** Stored, so that a cleanup that was interrupted runs again at the next launch. */
  isCleanupPending: boolean;
}

const initialState: SessionState = {
  token: null,
  account: null,
  isExpired: false,
  isOnboarding: false,
  endReason: null,
  isCleanupPending: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _,
      {payload}: PayloadAction<Session & {isOnboarding: boolean}>,
    ): SessionState => ({...initialState, ...payload}),
    onboardingFinished(state): void {
      state.isOnboarding = false;
    },
    accountReceived(state, {payload}: PayloadAction<Account>): void {
      if (state.account?.id === payload.id)
        Object.assign(state.account, payload);
    },
    premiumRefused(state): void {
      if (state.account) state.account.premium = false;
    },
    sessionExpired(state): void {
      state.isExpired = state.token !== null;
    },
    sessionEnded: (
      _,
      {payload}: PayloadAction<SessionEndReason>,
    ): SessionState => ({
      ...initialState,
      endReason: payload,
      isCleanupPending: payload !== 'expired',
    }),
    cleanupFinished(state): void {
      state.isCleanupPending = false;
    },
  },
});

export const {
  sessionStarted,
  onboardingFinished,
  accountReceived,
  premiumRefused,
  sessionExpired,
  sessionEnded,
  cleanupFinished,
} = sessionSlice.actions;
