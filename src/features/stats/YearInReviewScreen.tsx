import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {ScrollScreen} from '../../components/layout/Screen';
import {Button} from '../../components/primitives/Button';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {useErrorReporter} from '../../errors/ErrorReporterContext';
import {usePlatform} from '../../platform/PlatformContext';
import type {ScreenProps} from '../../routes';
import {useIsPremium} from '../../store/hooks';
import {RADII} from '../../theme/metrics';
import {DarkThemeScope} from '../../theme/ThemeContext';
import {LockedYear} from './components/LockedYear';
import {YearPoster} from './components/YearPoster';
import {selectStats} from './queries/selectStats';

export function YearInReviewScreen({
  route,
}: ScreenProps<'YearInReview'>): ReactElement {
  const {year} = route.params;
  const {t} = useTranslation('stats', {keyPrefix: 'review'});
  const reportUnexpectedError = useErrorReporter();
  const {viewCapture, shareSheet} = usePlatform();
  const showToast = useShowToast();
  const isPremium = useIsPremium();
  const stats = useTimeDependentQuery(selectStats, year);
  const posterRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function sharePoster(): Promise<void> {
    if (posterRef.current === null) return;
    setIsSharing(true);
    try {
      const uri = await viewCapture.captureView(posterRef.current);
      await shareSheet.shareContent({
        file: {uri, mime: 'image/png', fileName: `stublight-${year}.png`},
      });
    } catch (error) {
      reportUnexpectedError(error);
      showToast({message: t('shareFailed')});
    }
    setIsSharing(false);
  }

  return (
    <ScrollScreen
      title={t('title')}
      backButton="close"
      footer={
        isPremium && (
          <Button
            icon="export-variant"
            label={t('share')}
            isLoading={isSharing}
            onPress={sharePoster}
          />
        )
      }>
      {!stats && (
        <Skeleton>
          <SkeletonBlock height={560} borderRadius={RADII.ticket} />
        </Skeleton>
      )}
      {stats && !isPremium && (
        <LockedYear year={year} concertCount={stats.concertCount} />
      )}
      {stats && isPremium && (
        <View style={styles.frame}>
          <View ref={posterRef} collapsable={false}>
            <DarkThemeScope>
              <YearPoster year={year} stats={stats} />
            </DarkThemeScope>
          </View>
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', borderRadius: RADII.ticket},
});
