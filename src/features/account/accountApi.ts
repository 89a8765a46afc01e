import type {
  AccountDeletion,
  Device,
} from '@stublight/domain/account/accountSchemas';
import type {
  EmailCodeRequest,
  EmailVerifyRequest,
  PlatformSignInRequest,
  Session,
} from '@stublight/domain/account/authSchemas';
import {api} from '../../store/api';

/** Erasing a large diary and its files can outlast the default timeout. */
const DELETION_TIMEOUT_MS = 120_000;

const accountApi = api.injectEndpoints({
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
    getDevices: builder.query<Device[], void>({
      query: () => ({path: '/sessions'}),
      providesTags: ['Devices'],
      keepUnusedDataFor: 0,
    }),
    revokeSession: builder.mutation<null, string>({
      query: sessionId => ({method: 'DELETE', path: `/sessions/${sessionId}`}),
      invalidatesTags: ['Devices'],
    }),
    deleteAccount: builder.mutation<AccountDeletion, void>({
      query: () => ({
        method: 'DELETE',
        path: '/account',
        timeoutMs: DELETION_TIMEOUT_MS,
      }),
    }),
  }),
});

export const {
  useRequestEmailCodeMutation,
  useVerifyEmailCodeMutation,
  useSignInWithPlatformMutation,
  useGetDevicesQuery,
  useRevokeSessionMutation,
  useDeleteAccountMutation,
} = accountApi;
