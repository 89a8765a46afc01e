import type {ShareLink} from '@stublight/domain/sharing/sharingSchemas';
import {api} from '../../store/api';

export const {useCreateShareLinkMutation, useRevokeShareLinkMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      createShareLink: build.mutation<ShareLink, string>({
        query: concertId => ({method: 'POST', path: `/share/${concertId}`}),
      }),
      revokeShareLink: build.mutation<null, string>({
        query: concertId => ({method: 'DELETE', path: `/share/${concertId}`}),
      }),
    }),
  });
