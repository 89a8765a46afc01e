import {useState} from 'react';
import {usePlatform} from '../../platform/PlatformContext';
import {
  useAccount,
  useAppDispatch,
  useHasUnconfirmedPurchase,
} from '../../store/hooks';
import {refreshAccount} from '../../store/refreshAccount';
import {purchaseCompleted} from '../../store/sessionSlice';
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
  const hasUnconfirmedPurchase = useHasUnconfirmedPurchase();
  const [state, setState] = useState<Pick<PurchaseFlow, 'status' | 'error'>>({
    status: 'idle',
  });
  useEntitlementSync({
    isEnabled: state.status === 'pending',
    intervalMs: POLL_INTERVAL_MS,
  });

  async function confirmPurchase(signedTransaction: string): Promise<void> {
    dispatch(purchaseCompleted(signedTransaction));
    try {
      await dispatch(submitTransactions([signedTransaction]));
    } catch (error) {
      // `usePurchaseConfirmation` retries after any other failure.
      if (isTransactionRefused(error)) throw error;
    }
    setState({status: 'idle'});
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

  const isBusy = state.status === 'purchasing' || state.status === 'restoring';
  return {
    status: hasUnconfirmedPurchase && !isBusy ? 'unconfirmed' : state.status,
    error: state.error,
    purchaseProduct,
    restorePurchases,
  };
}
