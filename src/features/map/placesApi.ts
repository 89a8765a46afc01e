import type {
  LocateResponse,
  PlaceSearchQuery,
  PlaceSearchResponse,
  TypedVenue,
} from '@stublight/domain/places/placeSchemas';
import {api} from '../../store/api';

export const placesApi = api.injectEndpoints({
  endpoints: builder => ({
    searchPlaces: builder.query<PlaceSearchResponse, PlaceSearchQuery>({
      query: query => ({path: '/places/search', query}),
    }),
    locateVenues: builder.mutation<LocateResponse, TypedVenue[]>({
      query: venues => ({
        path: '/places/locate',
        method: 'POST',
        body: {venues},
      }),
    }),
  }),
});
