import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type {SetlistItem} from '@stublight/domain/records/recordTypes';
import {Card} from '../../../components/primitives/Card';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {usePlatform} from '../../../platform/PlatformContext';
import {SongLine} from './SongLine';

const HANDLE_SIZE = 48;

interface SongRowProps {
  item: SetlistItem;
  index: number;
  onPress: () => void;
}

function SongRow({item, index, onPress}: SongRowProps): ReactElement {
  const {t} = useTranslation('setlists');
  const tag = item.isEncore
    ? ({label: t('encore'), color: 'accentText'} as const)
    : undefined;
  return (
    <Card style={styles.row}>
      <Touchable
        aria-label={compact([
          index + 1,
          item.title,
          tag?.label,
          item.note,
        ]).join(', ')}
        accessibilityHint={t('song.hint')}
        onPress={onPress}
        style={styles.song}>
        <SongLine song={item} index={index} tag={tag} />
      </Touchable>
      <Sortable.Handle>
        <View style={styles.handle}>
          <Icon name="drag-horizontal-variant" size={22} color="textSubtle" />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

interface SortableSongListProps {
  items: SetlistItem[];
  /** Scrolls when a dragged song reaches its edge. */
  scrollRef: AnimatedRef<ScrollView>;
  onPressItem: (item: SetlistItem) => void;
  onReorder: (orderedItemIds: string[]) => void;
}

export function SortableSongList({
  items,
  scrollRef,
  onPressItem,
  onReorder,
}: SortableSongListProps): ReactElement {
  const {haptics} = usePlatform();
  return (
    <Sortable.Grid
      customHandle
      data={items}
      rowGap={8}
      overDrag="vertical"
      activeItemScale={1.03}
      dragActivationDelay={0}
      scrollableRef={scrollRef}
      onDragStart={() => haptics.playSelection()}
      onDragEnd={({data}) => onReorder(data.map(item => item.id))}
      renderItem={({item, index}) => (
        <SongRow item={item} index={index} onPress={() => onPressItem(item)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', padding: 0},
  song: {flex: 1, paddingLeft: 16, paddingVertical: 13},
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
