// PLACEHOLDER
import type {IdentityProvider} from '../IdentityProvider';

export function createNativeIdentityProvider(): IdentityProvider {
  return {} as IdentityProvider;
}
