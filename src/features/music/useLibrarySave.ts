import {useDatabase} from '@nozbe/watermelondb/react';
import {noop} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {useAnnouncement} from '../../components/feedback/useAnnouncement';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {editConcertFields} from '../../database/mutations/updateConcert';
import {getErrorCode} from '../../errors/getErrorCode';
import {useFormatters} from '../../i18n/useFormatters';
import {usePlatform} from '../../platform/PlatformContext';
import {useAppDispatch} from '../../store/hooks';
import {refreshAccount} from '../../store/refreshAccount';
import {getPlaylistName} from './getPlaylistName';
import {musicApi} from './musicApi';
import {selectPlaylistTracks} from './queries/playlistQueries';

export interface LibrarySave {
  /** Sends the concert's stored playlist to the user's library. */
  saveToLibrary: () => Promise<void>;
  isSaving: boolean;
  error: unknown;
}

export function useLibrarySave(
  concert: ResolvedConcert,
  onLinkRequired: () => void,
): LibrarySave {
  const {t} = useTranslation('playlists');
  const {formatConcertDate} = useFormatters();
  const {haptics} = usePlatform();
  const database = useDatabase();
  const dispatch = useAppDispatch();
  const runMutation = useDatabaseMutation();
  const [saveLibraryPlaylist, {isLoading, isSuccess, error}] =
    musicApi.useSaveLibraryPlaylistMutation();
  useAnnouncement(isSuccess ? t('inLibrary') : undefined);

  async function saveToLibrary(): Promise<void> {
    const tracks = await selectPlaylistTracks(database, concert.id);
    const result = await saveLibraryPlaylist({
      concertId: concert.id,
      name: getPlaylistName(concert),
      description: t('description', {date: formatConcertDate(concert, 'long')}),
      songIds: tracks.map(track => track.catalogId),
    });
    if (result.data) {
      const {playlistId} = result.data;
      haptics.playSuccess();
      await runMutation((_, nowMs) =>
        editConcertFields(database, concert.id, {playlistId}, nowMs),
      );
    } else if (getErrorCode(result.error) === 'music_link_required') {
      onLinkRequired();
      // The server removes a link whose token has expired.
      await dispatch(refreshAccount()).catch(noop);
    }
  }

  return {saveToLibrary, isSaving: isLoading, error};
}
