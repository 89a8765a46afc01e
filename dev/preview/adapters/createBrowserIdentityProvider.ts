// PLACEHOLDER
import type {IdentityProvider} from '../../../src/platform/IdentityProvider';

export function createBrowserIdentityProvider(): IdentityProvider {
  return {} as IdentityProvider;
}
