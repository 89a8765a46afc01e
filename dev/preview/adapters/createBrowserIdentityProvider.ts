import type {IdentityProvider} from '../../../src/platform/IdentityProvider';
import {createDevIdentityProvider} from '../../fakes/identity/createDevIdentityProvider';

export function createBrowserIdentityProvider(): IdentityProvider {
  return createDevIdentityProvider('/fakes/identity', () =>
    prompt('Sign in to the fake provider as', 'platform@stublight.test'),
  );
}
