import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import type {AlbumSummary} from '@stublight/domain/music/catalogSchemas';
import {AppText} from '../../../components/primitives/AppText';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {CoverImage} from './CoverImage';

const COVER_SIZE = 140;

export function AlbumStrip({albums}: {albums: AlbumSummary[]}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={albums}
      keyExtractor={album => album.catalogId}
      renderItem={({item: album}) => (
        <Touchable
          onPress={() =>
            navigation.navigate('Album', {albumId: album.catalogId})
          }
          style={styles.album}>
          <CoverImage url={album.artworkUrl} size={COVER_SIZE} />
          <AppText variant="label" numberOfLines={2} style={styles.title}>
            {album.title}
          </AppText>
          <AppText variant="caption" color="textSubtle">
            {album.releaseYear}
          </AppText>
        </Touchable>
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -SCREEN_GUTTER},
  content: {gap: 12, paddingHorizontal: SCREEN_GUTTER},
  album: {width: COVER_SIZE},
  title: {marginTop: 8},
});
