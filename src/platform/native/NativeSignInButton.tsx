import {AppleButton} from '@invertase/react-native-apple-authentication';
import {GoogleSigninButton} from '@react-native-google-signin/google-signin';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {SignInButtonProps} from '../IdentityProvider';

export function NativeSignInButton({
  provider,
  isDarkTheme,
  onPress,
}: SignInButtonProps): ReactElement {
  return provider === 'apple' ? (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={
        isDarkTheme ? AppleButton.Style.WHITE : AppleButton.Style.BLACK
      }
      onPress={onPress}
      style={styles.button}
    />
  ) : (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={isDarkTheme ? 'dark' : 'light'}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Google's button has a fixed height.
  button: {width: '100%', height: 48},
});
