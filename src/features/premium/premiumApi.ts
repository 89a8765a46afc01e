import {noop} from 'es-toolkit';
import type {Account} from '@stublight/domain/account/accountSchemas';
import type {
  Subscription,
  TransactionRequest,
} from '@stublight/domain/billing/billingSchemas';
import {api} from '../../store/api';
import {premiumChanged} from '../../store/sessionSlice';
import type {ThunkServices} from '../../store/storeTypes';
import {buildPlanOffers, type PlanOffer} from './buildPlanOffers';

export const premiumApi = api.injectEndpoints({
  endpoints: builder => ({
    getPlanOffers: builder.query<PlanOffer[], void>({
      async queryFn(_, {extra}) {
        const {billing} = (extra as ThunkServices).platform;
        try {
          return {data: buildPlanOffers(await billing.products())};
        } catch (error) {
          return {error: {code: 'store_failed', message: String(error)}};
        }
      },
    }),
    getSubscription: builder.query<Subscription, void>({
      query: () => ({path: '/billing/subscription'}),
      // The cached account can predate a purchase on another device.
      async onQueryStarted(_, {dispatch, queryFulfilled}) {
        const result = await queryFulfilled.catch(noop);
        if (result) dispatch(premiumChanged(result.data.status === 'active'));
      },
      providesTags: ['Subscription'],
      keepUnusedDataFor: 0,
    }),
    submitTransaction: builder.mutation<Account, TransactionRequest>({
      query: body => ({method: 'POST', path: '/billing/transactions', body}),
      invalidatesTags: ['Subscription'],
    }),
  }),
});

export const {useGetPlanOffersQuery, useGetSubscriptionQuery} = premiumApi;
