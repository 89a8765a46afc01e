import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Scrim} from '../../components/artwork/Scrim';
import {StageArtwork} from '../../components/artwork/StageArtwork';
import {TicketFan} from '../../components/artwork/TicketFan';
import {AppText} from '../../components/primitives/AppText';
import {useCapabilities} from '../../store/capabilitiesApi';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {EmailSignInForm} from './components/EmailSignInForm';

/** Keeps the submit button above the keyboard. */
const FOCUSED_INPUT_CLEARANCE = 110;

export function SignInScreen(): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useCapabilities();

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
      <View style={[styles.stage, {paddingTop: insets.top + 24}]}>
        <StageArtwork name="tour" isLarge />
        <Scrim />
        <TicketFan />
      </View>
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
        <EmailSignInForm />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {flexGrow: 1},
  stage: {flexGrow: 1, justifyContent: 'center'},
  content: {gap: 8, paddingHorizontal: SCREEN_GUTTER},
  tagline: {marginBottom: 12},
});
