import {sendApiRequest} from './sendApiRequest';
import {accountReceived} from './sessionSlice';
import type {AppThunk} from './storeTypes';
import type {Account} from '@stublight/domain/account/accountSchemas';

/** Fetches the server-owned `premium` and `musicLinked` into the stored session. */
export function refreshAccount(): AppThunk<Promise<Account>> {
  return async (dispatch, getState, {apiUrl}) => {
    const account = await sendApiRequest<Account>(
      {apiUrl, token: getState().session.token},
      {path: '/account'},
    );
    dispatch(accountReceived(account));
    return account;
  };
}
