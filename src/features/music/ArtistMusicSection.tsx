import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {Notice, OfflineNotice} from '../../components/feedback/Notice';
import {ListSkeleton} from '../../components/feedback/Skeleton';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../components/useAppNavigation';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {AlbumStrip} from './components/AlbumStrip';
import {TopSongList} from './components/TopSongList';
import {musicApi} from './musicApi';
import {useMusicAvailability} from './useMusicAvailability';

export function ArtistMusicSection({
  artist,
}: {
  artist: ArtistSummary;
}): ReactElement | null {
  const {t} = useTranslation(['music', 'common']);
  const navigation = useAppNavigation();
  const availability = useMusicAvailability();
  const {
    currentData: music,
    error,
    isFetching,
    refetch,
  } = musicApi.useGetArtistMusicQuery(artist.catalogId ?? skipToken, {
    skip: availability !== 'available',
  });
  if (availability === 'notConfigured') return null;

  function renderTopSongs(): ReactElement {
    if (availability === 'offline')
      return <OfflineNotice message={t('artist.offline')} />;
    if (artist.catalogId === null)
      return (
        <Notice
          tone="neutral"
          icon="music-note-off-outline"
          message={t('artist.unmatched')}
        />
      );
    if (music)
      return <TopSongList queue={{id: artist.id, songs: music.topSongs}} />;
    if (isFetching) return <ListSkeleton rowCount={3} />;
    return (
      <Notice
        tone="warning"
        message={getErrorMessage(error, 'music')}
        action={{label: t('common:retry'), onPress: refetch}}
      />
    );
  }

  return (
    <>
      <Section
        icon="music-note"
        title={t('artist.topSongs')}
        action={{
          label:
            artist.catalogId === null
              ? t('artist.findMatch')
              : t('artist.changeMatch'),
          onPress: () =>
            navigation.navigate('ArtistMatch', {artistId: artist.id}),
        }}>
        {renderTopSongs()}
      </Section>
      {music && music.albums.length > 0 && (
        <Section icon="album" title={t('artist.albums')}>
          <AlbumStrip albums={music.albums} />
        </Section>
      )}
    </>
  );
}
