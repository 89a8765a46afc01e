import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../../components/feedback/Notice';
import {Separator} from '../../../components/primitives/Separator';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import type {IdentityProviderName} from '../../../platform/IdentityProvider';
import {usePlatform} from '../../../platform/PlatformContext';
import {useCapabilities} from '../../../store/capabilitiesApi';
import {useTheme} from '../../../theme/ThemeContext';
import {useSignInWithPlatformMutation} from '../accountApi';
import {useSessionStart} from '../useSessionStart';
import {AccountSwitchSheet} from './AccountSwitchSheet';

/** Offers each provider that both the device and the server support. */
export function PlatformSignInButtons(): ReactElement | null {
  const {t} = useTranslation('auth');
  const {identityProvider, deviceInfo} = usePlatform();
  const {isDark} = useTheme();
  const capabilities = useCapabilities();
  const [signInWithPlatform] = useSignInWithPlatformMutation();
  const {requestSessionStart, sheetProps} = useSessionStart();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const providers = identityProvider.availableProviders.filter(
    provider => capabilities?.[`${provider}SignIn`],
  );

  async function signInWithProvider(
    provider: IdentityProviderName,
  ): Promise<void> {
    if (isSigningIn) return;
    setErrorMessage(undefined);
    setIsSigningIn(true);
    try {
      const credential = await identityProvider.requestCredential(provider);
      if (credential === null) return;
      const request = {...credential, deviceName: deviceInfo.deviceName};
      await requestSessionStart(await signInWithPlatform(request).unwrap());
    } catch (error) {
      setErrorMessage(getErrorMessage(error, 'auth'));
    } finally {
      setIsSigningIn(false);
    }
  }

  if (providers.length === 0) return null;
  return (
    <View style={styles.buttons}>
      <Separator label={t(isSigningIn ? 'signingIn' : 'or')} />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      {providers.map(provider => (
        <identityProvider.SignInButton
          key={provider}
          provider={provider}
          isDarkTheme={isDark}
          onPress={() => signInWithProvider(provider)}
        />
      ))}
      <AccountSwitchSheet {...sheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: 10},
});
