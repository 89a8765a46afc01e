import {useDispatch, useSelector} from 'react-redux';
import type {Account} from '@stublight/domain/account/accountSchemas';
import {usePlatform} from '../platform/PlatformContext';
import type {AppDispatch, RootState} from './storeTypes';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useAccount(): Account | null {
  return useAppSelector(state => state.session.account);
}

/** Reads the cached entitlement, so it works offline. */
export function useIsPremium(): boolean {
  return useAppSelector(state => state.session.account?.premium ?? false);
}

/** True once the user has signed in and left the onboarding. */
export function useHasDiaryScreens(): boolean {
  return useAppSelector(
    ({session}) => session.token !== null && !session.isOnboarding,
  );
}

export function useIsSessionExpired(): boolean {
  return useAppSelector(state => state.session.isExpired);
}

export function useHasUnconfirmedPurchase(): boolean {
  return useAppSelector(state => state.session.unconfirmedTransaction !== null);
}

export function useIsOnline(): boolean {
  return useAppSelector(state => state.sync.isOnline);
}

/** True while the device is online with a session that the server has not refused. */
export function useCanReachApi(): boolean {
  return useAppSelector(
    ({sync, session}) =>
      sync.isOnline && session.token !== null && !session.isExpired,
  );
}

/** True during the first sync since launch, when an empty diary may still fill. */
export function useIsFirstSync(): boolean {
  return useAppSelector(
    ({sync}) =>
      sync.isSyncing && sync.lastSyncedAt === null && sync.errorCode === null,
  );
}

export function useUnits(): 'metric' | 'imperial' {
  const {usesMetricSystem} = usePlatform().deviceInfo;
  return (
    useAppSelector(state => state.settings.units) ??
    (usesMetricSystem ? 'metric' : 'imperial')
  );
}

export function useDefaultCurrency(): string {
  const {currency} = usePlatform().deviceInfo;
  return useAppSelector(state => state.settings.currency) ?? currency;
}
