import type {PlatformCredential} from '@stublight/domain/account/authSchemas';
import {sendApiRequest} from '../../../src/http/sendApiRequest';

export interface CredentialRequest {
  provider: PlatformCredential['provider'];
  /** Also determines the subject. */
  email: string;
  /** Overrides claims of the identity token. */
  claims?: Record<string, unknown>;
}

export function requestFakeCredential(
  identityUrl: string,
  body: CredentialRequest,
): Promise<PlatformCredential> {
  return sendApiRequest(
    {apiUrl: identityUrl, token: null},
    {method: 'POST', path: '/credentials', body},
  );
}
