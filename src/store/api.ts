import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {ApiErrorBody} from '@stublight/domain/apiErrors';
import type {CodedError} from '@stublight/domain/CodedError';
import {sendApiRequest, type ApiRequest} from '../http/sendApiRequest';
import {handleSessionError} from './handleSessionError';
import type {SessionState} from './sessionSlice';

const sendSessionRequest: BaseQueryFn<
  ApiRequest,
  unknown,
  ApiErrorBody
> = async (request, {dispatch, getState, extra}) => {
  const getToken = (): string | null =>
    (getState() as {session: SessionState}).session.token;
  const {apiUrl} = extra as {apiUrl: string};
  const token = getToken();
  try {
    return {data: await sendApiRequest({apiUrl, token}, request)};
  } catch (error) {
    const {code, message} = error as CodedError;
    if (token === getToken()) handleSessionError(dispatch, code);
    return {error: {code, message}};
  }
};

/** Each feature injects its endpoints from its own `<feature>Api.ts`. */
export const api = createApi({
  baseQuery: sendSessionRequest,
  refetchOnReconnect: true,
  tagTypes: ['Devices', 'Subscription'],
  endpoints: () => ({}),
});
