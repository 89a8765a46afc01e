import type {IdentityProvider} from '../../../src/platform/IdentityProvider';
import {createDevIdentityProvider} from '../../fakes/identity/createDevIdentityProvider';
import {BrowserSignInButton} from './BrowserSignInButton';

export function createBrowserIdentityProvider(): IdentityProvider {
  return {
    SignInButton: BrowserSignInButton,
    ...createDevIdentityProvider('/fakes/identity', () =>
      prompt('Sign in to the fake provider as', 'platform@stublight.test'),
    ),
  };
}
