import type {PlatformCredential} from '@stublight/domain/account/authSchemas';

export type IdentityProviderName = PlatformCredential['provider'];

export interface IdentityProvider {
  /** The providers that this device and build support. */
  availableProviders: IdentityProviderName[];
  /** Shows the provider's sign-in sheet. Resolves with null if the user cancels. */
  requestCredential(
    provider: IdentityProviderName,
  ): Promise<PlatformCredential | null>;
}
