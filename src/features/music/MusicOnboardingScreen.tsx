import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {StepTitle} from '../../components/layout/StepTitle';
import {Button} from '../../components/primitives/Button';
import {useAppDispatch} from '../../store/hooks';
import {onboardingFinished} from '../../store/sessionSlice';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {MusicLinkBenefits} from './components/MusicLinkBenefits';
import {MusicLinkButton} from './components/MusicLinkButton';
import {VinylIllustration} from './components/VinylIllustration';

export function MusicOnboardingScreen(): ReactElement {
  const {t} = useTranslation('music');
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();

  function handleLinked(): void {
    showToast({message: t('link.done')});
    dispatch(onboardingFinished());
  }

  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.illustration}>
          <VinylIllustration />
        </View>
        <StepTitle
          overline={t('onboarding.overline')}
          title={t('onboarding.title')}
          description={t('onboarding.message')}
        />
        <MusicLinkBenefits />
      </ScrollView>
      <ScreenFooter>
        <MusicLinkButton onLinked={handleLinked} />
        <Button
          variant="text"
          isCompact
          label={t('link.skip')}
          onPress={() => dispatch(onboardingFinished())}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: 20,
  },
  illustration: {flexGrow: 1, justifyContent: 'center'},
});
