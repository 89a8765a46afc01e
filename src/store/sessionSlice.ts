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
  /** The tokens that this device has given up and the server has yet to revoke. */
  discardedTokens: string[];
  /** A paid transaction that the server has yet to answer. */
  unconfirmedTransaction: string | null;
}

const initialState: SessionState = {
  token: null,
  account: null,
  isExpired: false,
  isOnboarding: false,
  endReason: null,
  isCleanupPending: false,
  discardedTokens: [],
  unconfirmedTransaction: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      {discardedTokens},
      {payload}: PayloadAction<Session & {isOnboarding: boolean}>,
    ): SessionState => ({...initialState, ...payload, discardedTokens}),
    onboardingFinished(state): void {
      state.isOnboarding = false;
    },
    accountReceived(state, {payload}: PayloadAction<Account>): void {
      if (state.account?.id === payload.id)
        Object.assign(state.account, payload);
    },
    premiumChanged(state, {payload}: PayloadAction<boolean>): void {
      if (state.account) state.account.premium = payload;
    },
    purchaseCompleted(state, {payload}: PayloadAction<string>): void {
      state.unconfirmedTransaction = payload;
    },
    transactionAnswered(state, {payload}: PayloadAction<string>): void {
      if (state.unconfirmedTransaction === payload)
        state.unconfirmedTransaction = null;
    },
    sessionExpired(state): void {
      state.isExpired = state.token !== null;
    },
    sessionEnded: (
      {discardedTokens},
      {payload}: PayloadAction<SessionEndReason>,
    ): SessionState => ({
      ...initialState,
      discardedTokens,
      endReason: payload,
      isCleanupPending: payload !== 'expired',
    }),
    cleanupFinished(state): void {
      state.isCleanupPending = false;
    },
    tokenDiscarded(state, {payload}: PayloadAction<string>): void {
      state.discardedTokens.push(payload);
    },
    tokenRevoked(state, {payload}: PayloadAction<string>): void {
      state.discardedTokens = state.discardedTokens.filter(
        token => token !== payload,
      );
    },
  },
});

export const {
  sessionStarted,
  onboardingFinished,
  accountReceived,
  premiumChanged,
  purchaseCompleted,
  transactionAnswered,
  sessionExpired,
  sessionEnded,
  cleanupFinished,
  tokenDiscarded,
  tokenRevoked,
} = sessionSlice.actions;
