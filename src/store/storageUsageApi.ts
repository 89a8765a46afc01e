import type {StorageUsage} from '@stublight/domain/account/accountSchemas';
import type {ApiErrorBody} from '@stublight/domain/apiErrors';
import {CodedError} from '@stublight/domain/CodedError';
import {api} from './api';
import type {AppThunk} from './storeTypes';

const storageUsageApi = api.injectEndpoints({
  endpoints: build => ({
    getStorageUsage: build.query<StorageUsage, void>({
      query: () => ({path: '/account/storage'}),
    }),
  }),
});

export const {useGetStorageUsageQuery} = storageUsageApi;

/** Bypasses the cache, and updates it. */
export function fetchStorageUsage(): AppThunk<Promise<StorageUsage>> {
  return dispatch =>
    dispatch(
      storageUsageApi.endpoints.getStorageUsage.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    )
      .unwrap()
      .catch(({code, message}: ApiErrorBody) => {
        throw new CodedError(code, message);
      });
}
