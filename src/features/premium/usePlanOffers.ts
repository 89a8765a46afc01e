import {usePlatform} from '../../platform/PlatformContext';
import {capabilitiesApi} from '../../store/capabilitiesApi';
import {useIsOnline, useIsSessionExpired} from '../../store/hooks';
import type {PlanOffer} from './buildPlanOffers';
import {useGetPlanOffersQuery} from './premiumApi';

type PlanOffersState =
  | {
      status:
        'unsupportedDevice' | 'offline' | 'sessionExpired' | 'notConfigured';
    }
  | {status: 'loading'}
  | {status: 'failed'; retry: () => void}
  | {status: 'available'; offers: PlanOffer[]; defaultOffer: PlanOffer};

/** Offers a plan only when the server could confirm its purchase, so that nobody pays for nothing. */
export function usePlanOffers(): PlanOffersState {
  const {billing} = usePlatform();
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  const capabilitiesQuery = capabilitiesApi.useGetCapabilitiesQuery();
  const offersQuery = useGetPlanOffersQuery(undefined, {
    skip: !billing.isAvailable,
  });

  if (!billing.isAvailable) return {status: 'unsupportedDevice'};
  if (!isOnline) return {status: 'offline'};
  if (isSessionExpired) return {status: 'sessionExpired'};
  if (capabilitiesQuery.isFetching || offersQuery.isFetching)
    return {status: 'loading'};
  if (!capabilitiesQuery.data)
    return {status: 'failed', retry: capabilitiesQuery.refetch};
  if (!capabilitiesQuery.data.purchases) return {status: 'notConfigured'};

  const offers = offersQuery.data ?? [];
  const [defaultOffer] = offers;
  if (!defaultOffer) return {status: 'failed', retry: offersQuery.refetch};
  return {status: 'available', offers, defaultOffer};
}
