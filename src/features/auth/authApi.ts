import {api} from '../../store/api';
import type {
  EmailCodeRequest,
  EmailVerifyRequest,
  Session,
} from '@stublight/domain/account/authSchemas';

const authApi = api.injectEndpoints({
  endpoints: builder => ({
    requestEmailCode: builder.mutation<null, EmailCodeRequest>({
      query: body => ({method: 'POST', path: '/auth/email/code', body}),
    }),
    verifyEmailCode: builder.mutation<Session, EmailVerifyRequest>({
      query: body => ({method: 'POST', path: '/auth/email/verify', body}),
    }),
  }),
});

export const {useRequestEmailCodeMutation, useVerifyEmailCodeMutation} =
  authApi;
