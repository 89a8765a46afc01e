import type {
  SharedTicket,
  ShareLink,
} from '@stublight/domain/sharing/sharingSchemas';
import {api} from '../../store/api';

export const {
  useGetSharedTicketQuery,
  useCreateShareLinkMutation,
  useRevokeShareLinkMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getSharedTicket: build.query<SharedTicket, string>({
      query: token => ({path: `/s/${encodeURIComponent(token)}`}),
      keepUnusedDataFor: 0,
    }),
    createShareLink: build.mutation<ShareLink, string>({
      query: concertId => ({method: 'POST', path: `/share/${concertId}`}),
    }),
    revokeShareLink: build.mutation<null, string>({
      query: concertId => ({method: 'DELETE', path: `/share/${concertId}`}),
    }),
  }),
});
