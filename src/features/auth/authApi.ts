import type {
  EmailCodeRequest,
  EmailVerifyRequest,
  PlatformSignInRequest,
  Session,
} from '@stublight/domain/account/authSchemas';
import {api} from '../../store/api';

const authApi = api.injectEndpoints({
  endpoints: builder => ({
    requestEmailCode: builder.mutation<null, EmailCodeRequest>({
      query: body => ({method: 'POST', path: '/auth/email/code', body}),
    }),
    verifyEmailCode: builder.mutation<Session, EmailVerifyRequest>({
      query: body => ({method: 'POST', path: '/auth/email/verify', body}),
    }),
    signInWithPlatform: builder.mutation<Session, PlatformSignInRequest>({
      query: body => ({method: 'POST', path: '/auth/platform', body}),
    }),
  }),
});

export const {
  useRequestEmailCodeMutation,
  useVerifyEmailCodeMutation,
  useSignInWithPlatformMutation,
} = authApi;
