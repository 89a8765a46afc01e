import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ErrorState, OfflineState} from '../../components/feedback/ErrorState';
import {ListSkeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {useApiUrl} from '../../http/ApiUrlContext';
import {usePlatform} from '../../platform/PlatformContext';
import type {ScreenProps} from '../../routes';
import {useHasDiaryScreens, useIsOnline} from '../../store/hooks';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII, SCREEN_GUTTER} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AddToDiaryBar} from './components/AddToDiaryBar';
import {useGetSharedTicketQuery} from './sharingApi';

function TicketPage({
  token,
  onRetry,
}: {
  token: string;
  onRetry?: () => void;
}): ReactElement {
  const {t} = useTranslation('sharing');
  const styles = useStyles();
  const {WebView} = usePlatform();
  const {isDark} = useTheme();
  const apiUrl = useApiUrl();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function retryLoad(): void {
    setIsLoaded(false);
    setHasFailed(false);
    onRetry?.();
  }

  if (hasFailed)
    return <ErrorState message={t('viewer.failed')} onRetry={retryLoad} />;
  return (
    <>
      <WebView
        url={`${apiUrl}/s/${encodeURIComponent(token)}?embedded&theme=${isDark ? 'dark' : 'light'}`}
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
  const hasDiary = useHasDiaryScreens();
  const {currentData: ticket, refetch} = useGetSharedTicketQuery(token, {
    skip: !hasDiary,
  });
  return (
    <Screen
      title={t('viewer.title')}
      backButton="close"
      footer={ticket && <AddToDiaryBar ticket={ticket} />}>
      {isOnline ? (
        <TicketPage
          key={token}
          token={token}
          onRetry={hasDiary ? refetch : undefined}
        />
      ) : (
        <OfflineState message={t('viewer.offline')} />
      )}
    </Screen>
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
