import {getErrorCode} from '../../errors/getErrorCode';
import {
  sendApiRequest,
  type ApiConnection,
  type ApiRequest,
} from '../../http/sendApiRequest';

/** Resolves with the server's verdict on the token, and rejects if there is none. */
export async function sendWithToken(
  connection: ApiConnection,
  request: ApiRequest,
): Promise<'accepted' | 'expired' | 'revoked'> {
  try {
    await sendApiRequest(connection, request);
    return 'accepted';
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'unauthenticated') return 'expired';
    if (code === 'session_revoked' || code === 'account_deleted')
      return 'revoked';
    throw error;
  }
}
