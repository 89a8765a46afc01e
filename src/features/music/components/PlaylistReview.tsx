import {xor} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import {
  MAX_PLAYLIST_SONG_COUNT,
  type SongQuery,
} from '@stublight/domain/music/playlistSchemas';
import {Notice} from '../../../components/feedback/Notice';
import {Screen, ScrollScreen} from '../../../components/layout/Screen';
import {Button} from '../../../components/primitives/Button';
import {getLineupArtists} from '../fetchLineupSongs';
import {useGetPlaylistDraftQuery} from '../playlistDraftQuery';
import {useMusicAvailability} from '../useMusicAvailability';
import {EmptyDraftState} from './EmptyDraftState';
import {MissingSongsNotice} from './MissingSongsNotice';
import {PlaylistHeader} from './PlaylistHeader';
import {SongCheckbox} from './SongCheckbox';
import {SongList} from './SongList';
import {SongListFallback} from './SongListFallback';
import {SourceChips, type PlaylistSource} from './SourceChips';

interface PlaylistReviewProps {
  concert: ResolvedConcert;
  setlist: SongQuery[];
  onKeep: (songs: Song[]) => void;
  onSave: (songs: Song[]) => void;
  onBack?: () => void;
}

export function PlaylistReview({
  concert,
  setlist,
  onKeep,
  onSave,
  onBack,
}: PlaylistReviewProps): ReactElement {
  const {t} = useTranslation('playlists');
  const availability = useMusicAvailability();
  const hasSetlist = setlist.length > 0;
  const [chosenSource, setChosenSource] = useState<PlaylistSource>('setlist');
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const source = hasSetlist ? chosenSource : 'topSongs';
  const draftQuery = useGetPlaylistDraftQuery(
    source === 'setlist'
      ? {setlist: setlist.slice(0, MAX_PLAYLIST_SONG_COUNT)}
      : {artists: getLineupArtists(concert)},
    {skip: availability !== 'available'},
  );
  const draft = draftQuery.currentData;
  const sourceChips = hasSetlist && availability === 'available' && (
    <SourceChips selectedSource={source} onSelect={setChosenSource} />
  );

  if (draft === undefined || draft.songs.length === 0) {
    return (
      <ScrollScreen title={t('newTitle')} onBack={onBack}>
        {sourceChips}
        {draft ? (
          <EmptyDraftState concert={concert} source={source} />
        ) : (
          <SongListFallback query={draftQuery} offlineMessage={t('offline')} />
        )}
      </ScrollScreen>
    );
  }

  const songs = draft.songs.filter(
    song => !excludedIds.includes(song.catalogId),
  );
  return (
    <Screen
      title={t('newTitle')}
      onBack={onBack}
      footer={
        <>
          <Button
            icon="playlist-plus"
            label={t('save')}
            disabled={songs.length === 0}
            onPress={() => onSave(songs)}
          />
          <Button
            variant="text"
            isCompact
            label={t('keep')}
            disabled={songs.length === 0}
            onPress={() => onKeep(songs)}
          />
        </>
      }>
      <SongList
        queue={{id: concert.id, songs: draft.songs}}
        header={
          <>
            {sourceChips}
            <PlaylistHeader concert={concert} songs={songs} />
            {source === 'setlist' &&
              setlist.length > MAX_PLAYLIST_SONG_COUNT && (
                <Notice
                  message={t('truncated', {songCount: MAX_PLAYLIST_SONG_COUNT})}
                />
              )}
            <MissingSongsNotice source={source} names={draft.missingNames} />
          </>
        }
        renderAccessory={song => (
          <SongCheckbox
            title={song.title}
            isChecked={!excludedIds.includes(song.catalogId)}
            onToggle={() => setExcludedIds(ids => xor(ids, [song.catalogId]))}
          />
        )}
      />
    </Screen>
  );
}
