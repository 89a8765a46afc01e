import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {ConcertLoader} from '../../components/concerts/ConcertLoader';
import {Notice, OfflineNotice} from '../../components/feedback/Notice';
import {SessionExpiredNotice} from '../../components/feedback/SessionExpiredNotice';
import {Screen} from '../../components/layout/Screen';
import {Button} from '../../components/primitives/Button';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {getErrorCode} from '../../errors/getErrorCode';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import type {ScreenProps} from '../../routes';
import {useIsOnline, useIsSessionExpired} from '../../store/hooks';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {countPlaylistTracks} from '../music/queries/playlistQueries';
import {useMusicAvailability} from '../music/useMusicAvailability';
import {ShareableTicket} from './components/ShareableTicket';
import {SharedNotice} from './SharedNotice';
import {useTicketSharing} from './useTicketSharing';

function ShareConcertContent({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const {t} = useTranslation('sharing');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  const isMusicConfigured = useMusicAvailability() !== 'notConfigured';
  const ticketRef = useRef<View>(null);
  const trackCount = useDatabaseQuery(countPlaylistTracks, concert.id);
  const [shareTicket, {activeMode, error}] = useTicketSharing(
    concert,
    ticketRef,
  );

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {!isOnline && <OfflineNotice message={t('offline')} />}
          {isOnline && isSessionExpired && (
            <SessionExpiredNotice message={t('sessionExpired')} />
          )}
          {error !== undefined && getErrorCode(error) !== 'unauthenticated' && (
            <Notice tone="error" message={getErrorMessage(error, 'sharing')} />
          )}
          <Button
            icon="export-variant"
            label={t('shareLink')}
            disabled={!isOnline || isSessionExpired}
            isLoading={activeMode === 'linkAndImage'}
            onPress={() => shareTicket('linkAndImage')}
          />
          <Button
            isCompact
            variant="text"
            label={t('shareImage')}
            isLoading={activeMode === 'imageOnly'}
            onPress={() => shareTicket('imageOnly')}
          />
        </>
      }>
      <ScrollView>
        <ShareableTicket ref={ticketRef} concert={concert} />
        <View style={styles.details}>
          <SharedNotice concert={concert} />
          <ListCard>
            <ListRow
              icon="lock-outline"
              tone="success"
              title={t('privacy.title')}
              subtitle={t('privacy.subtitle')}
            />
            {isMusicConfigured && trackCount !== undefined && (
              <ListRow
                icon="playlist-music"
                title={t('playlist.title')}
                subtitle={t('playlist.subtitle', {count: trackCount})}
                onPress={() =>
                  navigation.navigate(
                    'Playlist',
                    {concertId: concert.id},
                    {pop: true},
                  )
                }
              />
            )}
          </ListCard>
        </View>
      </ScrollView>
    </Screen>
  );
}

export function ShareConcertScreen({
  route,
}: ScreenProps<'ShareConcert'>): ReactElement {
  return (
    <ConcertLoader concertId={route.params.concertId}>
      {concert => <ShareConcertContent concert={concert} />}
    </ConcertLoader>
  );
}

const styles = StyleSheet.create({
  details: {gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 16},
});
