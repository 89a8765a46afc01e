import {appleAuth} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import {
  platformCredentialSchema,
  type PlatformCredential,
} from '@stublight/domain/account/authSchemas';
import type {IdentityProvider, IdentityProviderName} from '../IdentityProvider';
import {NativeSignInButton} from './NativeSignInButton';

async function requestAppleCredential(): Promise<PlatformCredential | null> {
  try {
    // The library generates the nonce, and sends Apple its SHA-256 digest.
    const response = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    return platformCredentialSchema.parse({...response, provider: 'apple'});
  } catch (error) {
    if ((error as {code?: string}).code === appleAuth.Error.CANCELED)
      return null;
    throw error;
  }
}

async function requestGoogleCredential(): Promise<PlatformCredential | null> {
  GoogleSignin.configure({
    webClientId: Config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices();
  const {data: user} = await GoogleSignin.signIn();
  if (user === null) return null;
  // The app keeps no Google session, so the next sign-in offers every account again.
  await GoogleSignin.signOut();
  return platformCredentialSchema.parse({
    provider: 'google',
    identityToken: user.idToken,
  });
}

export function createNativeIdentityProvider(): IdentityProvider {
  const googleClientId = Platform.select({
    ios: Config.GOOGLE_IOS_CLIENT_ID,
    android: Config.GOOGLE_WEB_CLIENT_ID,
  });
  const availableProviders: IdentityProviderName[] = [];
  if (appleAuth.isSupported) availableProviders.push('apple');
  if (googleClientId) availableProviders.push('google');
  return {
    SignInButton: NativeSignInButton,
    availableProviders,
    requestCredential: provider =>
      provider === 'apple'
        ? requestAppleCredential()
        : requestGoogleCredential(),
  };
}
