import type {Dispatch} from '@reduxjs/toolkit';
import {premiumChanged, sessionEnded, sessionExpired} from './sessionSlice';

/** Updates the stored session from the `errorCode` of a request that was sent with its token. */
export function handleSessionError(
  dispatch: Dispatch,
  errorCode: string,
): void {
  if (errorCode === 'unauthenticated') dispatch(sessionExpired());
  if (errorCode === 'session_revoked') dispatch(sessionEnded('revoked'));
  if (errorCode === 'account_deleted') dispatch(sessionEnded('deleted'));
  if (errorCode === 'premium_required') dispatch(premiumChanged(false));
}
