import type {Account} from '@stublight/domain/account/accountSchemas';
import {getDatabaseOwnerId} from '../../database/databaseOwner';
import type {AppThunk} from '../../store/storeTypes';
import {sendWithToken} from './sendWithToken';

export type DiaryAction = 'keep' | 'erase';

/** Decides what signing in to `account` does to the diary on the device. */
export function chooseDiaryAction(
  account: Account,
): AppThunk<Promise<DiaryAction | 'ask'>> {
  return async (_dispatch, getState, {apiUrl, database}) => {
    const {
      token,
      account: previousAccount,
      isCleanupPending,
    } = getState().session;
    const ownerId = await getDatabaseOwnerId(database);
    if (ownerId === undefined || isCleanupPending) return 'erase';
    if (ownerId === account.id) return 'keep';
    if (token === null) return 'ask';

    const tokenStatus = await sendWithToken(
      {apiUrl, token},
      {path: '/account'},
    );
    if (tokenStatus === 'revoked') return 'erase';
    // A server restored from a backup that predates the account gives its address a new id.
    const isSameAddress =
      account.email !== null && account.email === previousAccount?.email;
    return isSameAddress ? 'keep' : 'ask';
  };
}
