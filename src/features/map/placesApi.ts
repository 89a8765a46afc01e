import type {
  LocateRequest,
  LocateResponse,
  PlaceSearchQuery,
  PlaceSearchResponse,
} from '@stublight/domain/places/placeSchemas';
import {api} from '../../store/api';

export const placesApi = api.injectEndpoints({
  endpoints: builder => ({
    searchPlaces: builder.query<PlaceSearchResponse, PlaceSearchQuery>({
      query: query => ({path: '/places/search', query}),
    }),
    locateVenues: builder.mutation<LocateResponse, LocateRequest>({
      query: body => ({
        path: '/places/locate',
        method: 'POST',
        body,
      }),
    }),
  }),
});
