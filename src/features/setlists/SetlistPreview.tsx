import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_SETLIST_SIZE} from '@stublight/domain/setlists/findSetlistProblem';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {AppText} from '../../components/primitives/AppText';
import {Card} from '../../components/primitives/Card';
import {SongLine} from './components/SongLine';

/** The songs that were read from pasted text, before they are added. */
export function SetlistPreview({
  songs,
}: {
  songs: SetlistSong[];
}): ReactElement | null {
  const {t} = useTranslation('setlists');
  const title = t('paste.preview', {count: songs.length});
  const encoreTag = {label: t('encore'), color: 'emphasis'} as const;
  if (songs.length === 0 || songs.length > MAX_SETLIST_SIZE) return null;
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <AppText variant="overline" color="textSubtle">
        {title}
      </AppText>
      {songs.map((song, index) => (
        <SongLine
          key={index}
          song={song}
          index={index}
          tag={song.isEncore ? encoreTag : undefined}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
});
