import type {Account} from '@stublight/domain/account/accountSchemas';
import {api} from './api';
import {accountReceived} from './sessionSlice';
import type {AppThunk} from './storeTypes';

const {endpoints} = api.injectEndpoints({
  endpoints: builder => ({
    // A mutation is not cached: the session holds the only copy.
    fetchAccount: builder.mutation<Account, void>({
      query: () => ({path: '/account'}),
    }),
  }),
});

/** Fetches the server-owned `premium` and `musicLinked` into the stored session. */
export function refreshAccount(): AppThunk<Promise<Account>> {
  return async dispatch => {
    const account = await dispatch(
      endpoints.fetchAccount.initiate(undefined, {track: false}),
    ).unwrap();
    dispatch(accountReceived(account));
    return account;
  };
}
