import type {ComponentType} from 'react';
import type {PlatformCredential} from '@stublight/domain/account/authSchemas';

export type IdentityProviderName = PlatformCredential['provider'];

export interface SignInButtonProps {
  provider: IdentityProviderName;
  isDarkTheme: boolean;
  onPress: () => void;
}

export interface IdentityProvider {
  /** The provider's own button, which its branding rules require. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** The providers that this device and build support. */
  availableProviders: IdentityProviderName[];
  /** Shows the provider's sign-in sheet. Resolves with null if the user cancels. */
  requestCredential(
    provider: IdentityProviderName,
  ): Promise<PlatformCredential | null>;
}
