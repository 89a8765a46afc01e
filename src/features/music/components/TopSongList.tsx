import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import type {PlayerQueue} from '../../../store/playerSlice';
import {usePlayQueue} from '../usePlayQueue';
import {SongRow} from './SongRow';

const COLLAPSED_SONG_COUNT = 5;

export function TopSongList({queue}: {queue: PlayerQueue}): ReactElement {
  const {t} = useTranslation(['music', 'player']);
  const playQueue = usePlayQueue();
  const [isExpanded, setIsExpanded] = useState(false);
  const songs = isExpanded
    ? queue.songs
    : queue.songs.slice(0, COLLAPSED_SONG_COUNT);

  if (songs.length === 0)
    return (
      <Notice
        tone="neutral"
        icon="music-note-off-outline"
        message={t('artist.noSongs')}
      />
    );
  return (
    <ListCard>
      {songs.map((song, index) => (
        <SongRow
          key={song.catalogId}
          song={song}
          onPress={() => playQueue(queue, index)}
        />
      ))}
      {songs.length < queue.songs.length && (
        <Button
          variant="text"
          label={t('player:showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
