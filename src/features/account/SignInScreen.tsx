import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LegalLink} from '../../components/LegalLink';
import {AppText} from '../../components/primitives/AppText';
import {IconButton} from '../../components/primitives/IconButton';
import type {ScreenProps} from '../../routes';
import {useIsSessionExpired} from '../../store/hooks';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {EmailSignInForm} from './components/EmailSignInForm';
import {PlatformSignInButtons} from './components/PlatformSignInButtons';
import {SessionEndNotice} from './components/SessionEndNotice';
import {WelcomeArtwork} from './components/WelcomeArtwork';

/** Keeps the submit button above the keyboard. */
const FOCUSED_INPUT_CLEARANCE = 110;

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isSessionExpired = useIsSessionExpired();

  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_INPUT_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.screen,
        {paddingBottom: insets.bottom + 4},
      ]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <WelcomeArtwork />
      {isSessionExpired && (
        <IconButton
          icon="chevron-left"
          label={t('backToDiary')}
          onPress={navigation.goBack}
          style={[styles.backButton, {top: insets.top + 10}]}
        />
      )}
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
        <View style={styles.links}>
          <LegalLink page="terms" />
          <LegalLink page="privacy" />
          <LegalLink page="accountDeletion" />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {flexGrow: 1},
  content: {gap: 8, paddingHorizontal: SCREEN_GUTTER},
  backButton: {position: 'absolute', left: SCREEN_GUTTER},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  tagline: {marginBottom: 12},
});
