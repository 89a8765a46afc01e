import {compact, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {useFormatters} from '../../../i18n/useFormatters';
import {RADII} from '../../../theme/metrics';
import {getPlaylistName} from '../getPlaylistName';
import {HEADER_COVER_SIZE, SongListHeader} from './SongListHeader';

const TILE_COUNT = 4;

interface PlaylistHeaderProps {
  concert: ResolvedConcert;
  songs: Song[];
}

/** Four album covers if the songs have that many, over the headliner's image. */
function PlaylistCover({concert, songs}: PlaylistHeaderProps): ReactElement {
  const tileUrls = uniq(compact(songs.map(song => song.artworkUrl))).slice(
    0,
    TILE_COUNT,
  );
  return (
    <View aria-hidden style={styles.cover}>
      <ArtistImage artist={concert.headliner} />
      {tileUrls.length === TILE_COUNT &&
        tileUrls.map(uri => (
          <Image
            key={uri}
            source={{uri}}
            accessibilityIgnoresInvertColors
            style={styles.tile}
          />
        ))}
    </View>
  );
}

export function PlaylistHeader({
  concert,
  songs,
}: PlaylistHeaderProps): ReactElement {
  const {formatConcertDate} = useFormatters();
  return (
    <SongListHeader
      cover={<PlaylistCover concert={concert} songs={songs} />}
      title={getPlaylistName(concert)}
      subtitle={formatConcertDate(concert, 'long')}
      queue={{id: concert.id, songs}}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    width: HEADER_COVER_SIZE,
    height: HEADER_COVER_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  tile: {width: '50%', height: '50%'},
});
