import type {Capabilities} from '@stublight/domain/capabilities';
import {deviceStorage} from '../platform/keyValueStorage';
import {api} from './api';

const CAPABILITIES_KEY = 'capabilities';

export const capabilitiesApi = api.injectEndpoints({
  endpoints: builder => ({
    /** A failed request, as in an offline launch, falls back to the last stored response. */
    getCapabilities: builder.query<Capabilities, void>({
      async queryFn(_argument, _queryApi, _options, sendRequest) {
        const {data, error} = await sendRequest({path: '/capabilities'});
        if (error) {
          const json = await deviceStorage.getItem(CAPABILITIES_KEY);
          return json === null ? {error} : {data: JSON.parse(json)};
        }
        await deviceStorage.setItem(CAPABILITIES_KEY, JSON.stringify(data));
        return {data: data as Capabilities};
      },
      keepUnusedDataFor: Infinity,
    }),
  }),
});

/** Returns undefined until the first request since launch has ended. */
export function useCapabilities(): Capabilities | undefined {
  return capabilitiesApi.useGetCapabilitiesQuery().data;
}
