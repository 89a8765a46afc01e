import type {Dispatch} from '@reduxjs/toolkit';
import {premiumRefused, sessionEnded, sessionExpired} from './sessionSlice';

/** Updates the stored session from the `errorCode` of a request that was sent with its token. */
export function handleSessionError(
  dispatch: Dispatch,
  errorCode: string,
): void {
  if (errorCode === 'unauthenticated') dispatch(sessionExpired());
  if (errorCode === 'session_revoked') dispatch(sessionEnded('revoked'));
  if (errorCode === 'premium_required') dispatch(premiumRefused());
}
