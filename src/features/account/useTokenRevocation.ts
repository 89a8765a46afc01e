import {millisecondsInMinute} from 'date-fns/constants';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {tokenRevoked} from '../../store/sessionSlice';
import type {AppThunk} from '../../store/storeTypes';
import {useBackgroundTask} from '../../sync/useBackgroundTask';
import {sendWithToken} from './sendWithToken';

function revokeDiscardedTokens(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {apiUrl}) => {
    for (const token of getState().session.discardedTokens) {
      await sendWithToken(
        {apiUrl, token},
        {method: 'DELETE', path: '/sessions/current'},
      );
      dispatch(tokenRevoked(token));
    }
  };
}

/** Retries each sign-out until the server has answered it, also after a restart. */
export function useTokenRevocation(): void {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(
    ({sync, session}) => sync.isOnline && session.discardedTokens.length > 0,
  );
  useBackgroundTask(() => dispatch(revokeDiscardedTokens()), {
    isEnabled,
    intervalMs: millisecondsInMinute,
  });
}
