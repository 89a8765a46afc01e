import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SHORT_NOTE_LENGTH} from '@stublight/domain/limits';
import {TextField} from '../../../components/forms/TextField';
import {Button} from '../../../components/primitives/Button';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {editWishlistNote} from '../../../database/mutations/wishlistMutations';
import type {WishlistEntry} from '../../../database/queries/wishlistQueries';

/** Keeps unsaved text for its next opening. */
export function WishlistNoteSheet({
  entry,
  ...sheetState
}: SheetState & {entry: WishlistEntry}): ReactElement {
  const {t} = useTranslation(['wishlist', 'common']);
  const runMutation = useDatabaseMutation();
  const [unsavedNote, setUnsavedNote] = useState<string>();
  const note = unsavedNote ?? entry.note;
  const isTooLong = note.length > MAX_SHORT_NOTE_LENGTH;

  async function saveNote(): Promise<void> {
    sheetState.onClose();
    const isSaved = await runMutation((database, nowMs) =>
      editWishlistNote(database, entry, note, nowMs),
    );
    if (isSaved) setUnsavedNote(undefined);
  }

  return (
    <Sheet
      {...sheetState}
      title={entry.artist.name}
      footer={
        <Button
          label={t('common:save')}
          disabled={isTooLong}
          onPress={saveNote}
        />
      }>
      <TextField
        autoFocus
        multiline
        label={t('note')}
        placeholder={t('notePlaceholder')}
        error={
          isTooLong
            ? t('noteTooLong', {maxLength: MAX_SHORT_NOTE_LENGTH})
            : undefined
        }
        value={note}
        onChangeText={setUnsavedNote}
      />
    </Sheet>
  );
}
