import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import type {PlayerQueue} from '../../../store/playerSlice';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {usePlayQueue} from '../usePlayQueue';
import {SongRow} from './SongRow';

interface SongListProps {
  queue: PlayerQueue;
  header: ReactNode;
  footer?: ReactElement;
  isNumbered?: boolean;
  renderAccessory?: (song: Song) => ReactNode;
}

/** Fills a `Screen`. A row plays the queue from its song. */
export function SongList({
  queue,
  header,
  footer,
  isNumbered,
  renderAccessory,
}: SongListProps): ReactElement {
  const playQueue = usePlayQueue();
  return (
    <FlashList
      data={queue.songs}
      keyExtractor={song => song.catalogId}
      renderItem={({item: song, index}) => (
        <SongRow
          song={song}
          trackNumber={isNumbered ? index + 1 : undefined}
          accessory={renderAccessory?.(song)}
          onPress={() => playQueue(queue, index)}
        />
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingTop: 4, paddingBottom: 12},
  content: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: 24},
});
