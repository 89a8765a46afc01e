import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ErrorState, OfflineState} from '../../components/feedback/ErrorState';
import {ListSkeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {DarkScreen} from '../../components/layout/DarkScreen';
import {useApiUrl} from '../../http/ApiUrlContext';
import {usePlatform} from '../../platform/PlatformContext';
import type {ScreenProps} from '../../routes';
import {useIsOnline} from '../../store/hooks';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII, SCREEN_GUTTER} from '../../theme/metrics';

function TicketPage({token}: {token: string}): ReactElement {
  const {t} = useTranslation('sharing');
  const styles = useStyles();
  const {WebView} = usePlatform();
  const apiUrl = useApiUrl();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function retryLoad(): void {
    setIsLoaded(false);
    setHasFailed(false);
  }

  if (hasFailed)
    return <ErrorState message={t('viewer.failed')} onRetry={retryLoad} />;
  return (
    <>
      <WebView
        url={`${apiUrl}/s/${encodeURIComponent(token)}?embedded`}
        label={t('viewer.title')}
        onLoad={() => setIsLoaded(true)}
        onError={() => setHasFailed(true)}
      />
      {!isLoaded && (
        <View style={[StyleSheet.absoluteFill, styles.skeleton]}>
          <ListSkeleton rowCount={2}>
            <SkeletonBlock height={416} borderRadius={RADII.ticket} />
          </ListSkeleton>
        </View>
      )}
    </>
  );
}

export function SharedTicketScreen({
  route,
}: ScreenProps<'SharedTicket'>): ReactElement {
  const {t} = useTranslation('sharing');
  const isOnline = useIsOnline();
  const {token} = route.params;
  return (
    <DarkScreen title={t('viewer.title')} backButton="close">
      {isOnline ? (
        <TicketPage key={token} token={token} />
      ) : (
        <OfflineState message={t('viewer.offline')} />
      )}
    </DarkScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: {
    overflow: 'hidden',
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 4,
    backgroundColor: colors.background,
  },
}));
