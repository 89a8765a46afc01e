import {noop} from 'es-toolkit';
import {sendApiRequest} from '../../http/sendApiRequest';
import type {AppThunk} from '../../store/storeTypes';

/** Ignores a failure: the device discards `token` anyway, and another device can revoke its session. */
export function revokeToken(token: string | null): AppThunk {
  return (_dispatch, _getState, {apiUrl}) => {
    sendApiRequest(
      {apiUrl, token},
      {method: 'DELETE', path: '/sessions/current'},
    ).catch(noop);
  };
}
