import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/primitives/AppText';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {EmailSignInForm} from './components/EmailSignInForm';
import {PlatformSignInButtons} from './components/PlatformSignInButtons';
import {SessionEndNotice} from './components/SessionEndNotice';
import {WelcomeArtwork} from './components/WelcomeArtwork';

/** Keeps the submit button above the keyboard. */
const FOCUSED_INPUT_CLEARANCE = 110;

export function SignInScreen(): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_INPUT_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.screen,
        {paddingBottom: insets.bottom + 20},
      ]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <WelcomeArtwork />
      <View style={styles.content}>
        <AppText variant="overline" color="emphasis">
          {t('common:appName')}
        </AppText>
        <AppText role="heading" variant="title">
          {t('welcomeTitle')}
        </AppText>
        <AppText color="textSubtle" style={styles.tagline}>
          {t('welcomeMessage')}
        </AppText>
        <SessionEndNotice />
        <EmailSignInForm />
        <PlatformSignInButtons />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {flexGrow: 1},
  content: {gap: 8, paddingHorizontal: SCREEN_GUTTER},
  tagline: {marginBottom: 12},
});
