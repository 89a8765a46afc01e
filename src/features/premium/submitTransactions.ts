import {getErrorCode} from '../../errors/getErrorCode';
import {accountReceived, transactionAnswered} from '../../store/sessionSlice';
import type {AppThunk} from '../../store/storeTypes';
import {premiumApi} from './premiumApi';

/** Has the server verify each transaction, and stores the account that results. */
export function submitTransactions(
  signedTransactions: string[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    for (const signedTransaction of signedTransactions) {
      const {data: account, error} = await dispatch(
        premiumApi.endpoints.submitTransaction.initiate(
          {signedTransaction},
          {track: false},
        ),
      );
      if (account || isTransactionRefused(error))
        dispatch(transactionAnswered(signedTransaction));
      if (!account) throw error;
      dispatch(accountReceived(account));
    }
  };
}

/** True if submitting the same transaction again would fail again. */
export function isTransactionRefused(error: unknown): boolean {
  return ['account_mismatch', 'invalid_transaction', 'not_configured'].includes(
    getErrorCode(error),
  );
}
