import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {MAX_NAME_LENGTH, MAX_SHORT_NOTE_LENGTH} from '@stublight/domain/limits';
import type {SetlistItem} from '@stublight/domain/records/recordTypes';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {TextField} from '../../../components/forms/TextField';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {Sheet} from '../../../components/sheets/Sheet';
import {pickChangedFields} from '../../../database/mutations/pickChangedFields';
import type {SetlistActions} from '../useSetlistActions';

interface SongSheetProps {
  /** The song as it was when the sheet opened. */
  item: SetlistItem;
  orderedItemIds: string[];
  actions: SetlistActions;
  onClose: () => void;
}

/** Saves however it closes, so that no typed text is lost. */
export function SongSheet({
  item,
  orderedItemIds,
  actions,
  onClose,
}: SongSheetProps): ReactElement {
  const {t} = useTranslation(['setlists', 'common']);
  const isNarrow = useIsNarrowLayout();
  const [title, setTitle] = useState(item.title);
  const [note, setNote] = useState(item.note ?? '');
  const [isEncore, setIsEncore] = useState(item.isEncore);
  const index = orderedItemIds.indexOf(item.id);
  const hasTitle = title.trim() !== '';

  function formatPosition(songIndex: number): string {
    return t('song.position', {
      number: songIndex + 1,
      count: orderedItemIds.length,
    });
  }

  function saveAndClose(): void {
    const song = {
      title: title.trim() || item.title,
      note: note.trim() || null,
      isEncore,
    };
    actions.editItem(item.id, pickChangedFields<SetlistSong>(item, song));
    onClose();
  }

  function moveSong(newIndex: number): void {
    const itemIds = orderedItemIds.filter(id => id !== item.id);
    itemIds.splice(newIndex, 0, item.id);
    actions.reorderItems(itemIds);
    AccessibilityInfo.announceForAccessibility(formatPosition(newIndex));
  }

  function removeSong(): void {
    actions.removeItems([item.id]);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={formatPosition(index)}
      onClose={saveAndClose}
      footer={
        <Button
          label={t('common:save')}
          disabled={!hasTitle}
          onPress={saveAndClose}
        />
      }>
      <TextField
        label={t('song.title')}
        error={hasTitle ? undefined : t('song.titleRequired')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={title}
        onChangeText={setTitle}
      />
      <TextField
        label={t('song.note')}
        placeholder={t('song.notePlaceholder')}
        maxLength={MAX_SHORT_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <View style={[styles.moveButtons, !isNarrow && styles.sideBySide]}>
        <Button
          variant="secondary"
          icon="arrow-up"
          label={t('song.moveUp')}
          disabled={index === 0}
          onPress={() => moveSong(index - 1)}
          style={styles.moveButton}
        />
        <Button
          variant="secondary"
          icon="arrow-down"
          label={t('song.moveDown')}
          disabled={index === orderedItemIds.length - 1}
          onPress={() => moveSong(index + 1)}
          style={styles.moveButton}
        />
      </View>
      <ListCard>
        <SwitchRow
          icon="hand-clap"
          title={t('encore')}
          value={isEncore}
          onValueChange={setIsEncore}
        />
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title={t('song.remove')}
          trailing={null}
          onPress={removeSong}
        />
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moveButtons: {gap: 10},
  sideBySide: {flexDirection: 'row'},
  moveButton: {flexGrow: 1},
});
