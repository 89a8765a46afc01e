import {usePlatform} from '../../platform/PlatformContext';
import {
  useAppDispatch,
  useAppSelector,
  useCanReachApi,
  useIsPremium,
} from '../../store/hooks';
import {useBackgroundTask} from '../../sync/useBackgroundTask';
import {isTransactionRefused, submitTransactions} from './submitTransactions';

interface EntitlementSyncOptions {
  isEnabled?: boolean;
  intervalMs?: number;
}

function ignoreRefusal(error: unknown): void {
  if (!isTransactionRefused(error)) throw error;
}

/** While the account is not premium, submits any purchase or renewal that the server has missed. */
export function useEntitlementSync({
  isEnabled = true,
  intervalMs,
}: EntitlementSyncOptions = {}): void {
  const dispatch = useAppDispatch();
  const {billing} = usePlatform();
  const canReachApi = useCanReachApi();
  const isPremium = useIsPremium();

  useBackgroundTask(
    async () =>
      dispatch(submitTransactions(await billing.entitlement())).catch(
        ignoreRefusal,
      ),
    {
      isEnabled: isEnabled && billing.isAvailable && canReachApi && !isPremium,
      intervalMs,
    },
  );
}

/** Submits a paid transaction until the server answers, also after a restart. */
export function usePurchaseConfirmation(): void {
  const dispatch = useAppDispatch();
  const canReachApi = useCanReachApi();
  const transaction = useAppSelector(
    state => state.session.unconfirmedTransaction,
  );

  useBackgroundTask(
    async () => {
      if (transaction)
        await dispatch(submitTransactions([transaction])).catch(ignoreRefusal);
    },
    {isEnabled: canReachApi && transaction !== null},
  );
}
