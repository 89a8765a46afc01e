import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import {ConcertLoader} from '../../components/concerts/ConcertLoader';
import {ScrollScreen} from '../../components/layout/Screen';
import {useSheet} from '../../components/sheets/useSheet';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {LinkRequiredSheet} from './components/LinkRequiredSheet';
import {PlaylistReview} from './components/PlaylistReview';
import {SongListSkeleton} from './components/SongListSkeleton';
import {StoredPlaylist} from './components/StoredPlaylist';
import {storePlaylist} from './playlistRecords';
import {selectPlaylistTracks} from './queries/playlistQueries';
import {selectSetlistQueries} from './queries/selectSetlistQueries';
import {useLibrarySave} from './useLibrarySave';

export function PlaylistScreen({route}: ScreenProps<'Playlist'>): ReactElement {
  return (
    <ConcertLoader concertId={route.params.concertId}>
      {concert => <ConcertPlaylist concert={concert} />}
    </ConcertLoader>
  );
}

function ConcertPlaylist({concert}: {concert: ResolvedConcert}): ReactElement {
  const {t} = useTranslation('playlists');
  const runMutation = useDatabaseMutation();
  const tracks = useDatabaseQuery(selectPlaylistTracks, concert.id);
  const setlist = useDatabaseQuery(selectSetlistQueries, concert);
  const [isRebuilding, setIsRebuilding] = useState(false);
  const [linkSheet, openLinkSheet] = useSheet();
  const librarySave = useLibrarySave(concert, openLinkSheet);

  async function storeSongs(songs: Song[]): Promise<boolean> {
    const isStored = await runMutation((database, nowMs) =>
      storePlaylist(database, concert.id, songs, nowMs),
    );
    if (isStored) setIsRebuilding(false);
    return isStored;
  }

  async function storeAndSaveSongs(songs: Song[]): Promise<void> {
    if (await storeSongs(songs)) await librarySave.saveToLibrary();
  }

  if (tracks === undefined || setlist === undefined) {
    return (
      <ScrollScreen title={t('title')}>
        <SongListSkeleton />
      </ScrollScreen>
    );
  }

  return (
    <>
      {tracks.length === 0 || isRebuilding ? (
        <PlaylistReview
          concert={concert}
          setlist={setlist}
          onKeep={storeSongs}
          onSave={storeAndSaveSongs}
          onBack={isRebuilding ? () => setIsRebuilding(false) : undefined}
        />
      ) : (
        <StoredPlaylist
          concert={concert}
          songs={tracks}
          librarySave={librarySave}
          onRebuild={() => setIsRebuilding(true)}
        />
      )}
      <LinkRequiredSheet {...linkSheet} onLinked={librarySave.saveToLibrary} />
    </>
  );
}
