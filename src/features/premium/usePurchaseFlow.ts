import {useState} from 'react';
import {usePlatform} from '../../platform/PlatformContext';
import {useAccount, useAppDispatch} from '../../store/hooks';
import {refreshAccount} from '../../store/refreshAccount';
import {isTransactionRefused, submitTransactions} from './submitTransactions';
import {useEntitlementSync} from './useEntitlementSync';

const POLL_INTERVAL_MS = 3_000;

/** `unconfirmed` is a completed purchase that has not reached the server yet. */
type PurchaseStatus =
  | 'idle'
  | 'purchasing'
  | 'restoring'
  | 'pending'
  | 'unconfirmed'
  | 'cancelled'
  | 'nothingToRestore'
  | 'failed';

export interface PurchaseFlow {
  status: PurchaseStatus;
  /** Set while `status` is `failed`. */
  error?: unknown;
  purchaseProduct: (productId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

/** Success has no status of its own: the account becomes premium. */
export function usePurchaseFlow(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const {billing} = usePlatform();
  const account = useAccount();
  const [state, setState] = useState<Pick<PurchaseFlow, 'status' | 'error'>>({
    status: 'idle',
  });
  useEntitlementSync({
    isEnabled: state.status === 'pending' || state.status === 'unconfirmed',
    intervalMs: POLL_INTERVAL_MS,
  });

  async function confirmPurchase(signedTransaction: string): Promise<void> {
    try {
      await dispatch(submitTransactions([signedTransaction]));
      setState({status: 'idle'});
    } catch (error) {
      if (isTransactionRefused(error)) throw error;
      setState({status: 'unconfirmed'});
    }
  }

  async function purchaseProduct(productId: string): Promise<void> {
    if (account === null) return;
    setState({status: 'purchasing'});
    try {
      const result = await billing.purchase(productId, account.id);
      if (result.status === 'purchased')
        await confirmPurchase(result.signedTransaction);
      else setState({status: result.status});
    } catch (error) {
      setState({status: 'failed', error});
    }
  }

  async function restorePurchases(): Promise<void> {
    setState({status: 'restoring'});
    try {
      await dispatch(submitTransactions(await billing.restore()));
      const {premium} = await dispatch(refreshAccount());
      setState({status: premium ? 'idle' : 'nothingToRestore'});
    } catch (error) {
      setState({status: 'failed', error});
    }
  }

  return {...state, purchaseProduct, restorePurchases};
}
