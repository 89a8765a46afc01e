import type {IdentityProvider} from '../../../src/platform/IdentityProvider';
import {requestFakeCredential} from './requestFakeCredential';

/** `chooseEmail` stands for the system's account chooser, and returns null to cancel. */
export function createDevIdentityProvider(
  identityUrl: string,
  chooseEmail: () => string | null,
): Omit<IdentityProvider, 'SignInButton'> {
  return {
    availableProviders: ['apple', 'google'],
    async requestCredential(provider) {
      const email = chooseEmail();
      if (email === null) return null;
      return requestFakeCredential(identityUrl, {provider, email});
    },
  };
}
