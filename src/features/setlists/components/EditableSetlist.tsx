import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import type {SetlistItem} from '@stublight/domain/records/recordTypes';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Button} from '../../../components/primitives/Button';
import {IconButton} from '../../../components/primitives/IconButton';
import {useSheet} from '../../../components/sheets/useSheet';
import type {SetlistActions} from '../useSetlistActions';
import {PasteSetlistSheet} from './PasteSetlistSheet';
import {SetlistHeading} from './SetlistHeading';
import {SongSheet} from './SongSheet';
import {SortableSongList} from './SortableSongList';

interface EditableSetlistProps {
  artist: ArtistSummary;
  items: SetlistItem[];
  actions: SetlistActions;
  scrollRef: AnimatedRef<ScrollView>;
}

export function EditableSetlist({
  artist,
  items,
  actions,
  scrollRef,
}: EditableSetlistProps): ReactElement {
  const {t} = useTranslation('setlists');
  const [pasteSheet, openPasteSheet] = useSheet();
  const [editedItem, setEditedItem] = useState<SetlistItem>();
  const itemIds = items.map(item => item.id);

  return (
    <>
      {items.length === 0 ? (
        <EmptyState
          icon="format-list-numbered"
          title={t('empty.title')}
          message={t('empty.message', {artistName: artist.name})}
          action={{
            label: t('paste.title'),
            icon: 'content-paste',
            onPress: openPasteSheet,
          }}
        />
      ) : (
        <>
          <SetlistHeading artist={artist} songCount={items.length}>
            <IconButton
              icon="content-paste"
              label={t('paste.title')}
              onPress={openPasteSheet}
            />
          </SetlistHeading>
          <SortableSongList
            items={items}
            scrollRef={scrollRef}
            onPressItem={setEditedItem}
            onReorder={actions.reorderItems}
          />
          <Button
            isCompact
            variant="text"
            label={t('clear')}
            onPress={() => actions.removeItems(itemIds)}
          />
        </>
      )}
      <PasteSetlistSheet
        {...pasteSheet}
        existingSongs={items}
        onAdd={actions.appendSongs}
      />
      {editedItem && itemIds.includes(editedItem.id) && (
        <SongSheet
          item={editedItem}
          orderedItemIds={itemIds}
          actions={actions}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </>
  );
}
