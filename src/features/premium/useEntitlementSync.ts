import {usePlatform} from '../../platform/PlatformContext';
import {useAppDispatch, useCanReachApi, useIsPremium} from '../../store/hooks';
import {useBackgroundTask} from '../../sync/useBackgroundTask';
import {isTransactionRefused, submitTransactions} from './submitTransactions';

interface EntitlementSyncOptions {
  isEnabled?: boolean;
  intervalMs?: number;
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

  async function submitEntitlements(): Promise<void> {
    try {
      await dispatch(submitTransactions(await billing.entitlement()));
    } catch (error) {
      if (!isTransactionRefused(error)) throw error;
    }
  }

  useBackgroundTask(submitEntitlements, {
    isEnabled: isEnabled && billing.isAvailable && canReachApi && !isPremium,
    intervalMs,
  });
}
