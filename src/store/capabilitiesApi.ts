import {api} from './api';
import type {Capabilities} from '@stublight/domain/capabilities';

export const capabilitiesApi = api.injectEndpoints({
  endpoints: builder => ({
    getCapabilities: builder.query<Capabilities, void>({
      query: () => ({path: '/capabilities'}),
      keepUnusedDataFor: Infinity,
    }),
  }),
});

/** Returns undefined until the server has answered, as it has not after an offline launch. */
export function useCapabilities(): Capabilities | undefined {
  return capabilitiesApi.useGetCapabilitiesQuery().data;
}
