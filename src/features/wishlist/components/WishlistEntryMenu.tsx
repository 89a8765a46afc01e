import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import type {SheetState} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../components/sheets/useSheet';
import type {WishlistEntry} from '../../../database/queries/wishlistQueries';
import {useWishlistActions} from '../useWishlistActions';
import {WishlistNoteSheet} from './WishlistNoteSheet';

export function WishlistEntryMenu({
  entry,
  ...menuSheet
}: SheetState & {entry: WishlistEntry}): ReactElement {
  const {t} = useTranslation('wishlist');
  const {openConcertForm, removeEntry} = useWishlistActions();
  const [noteSheet, openNoteSheet] = useSheet();
  return (
    <>
      <ActionSheet
        {...menuSheet}
        title={entry.artist.name}
        actions={[
          {
            icon: 'ticket-confirmation-outline',
            title: t('addConcert'),
            subtitle: t('addConcertHint'),
            onPress: () => openConcertForm(entry),
          },
          {
            icon: 'note-edit-outline',
            title: entry.note ? t('editNote') : t('addNote'),
            onPress: openNoteSheet,
          },
          {
            icon: 'bookmark-remove-outline',
            tone: 'error',
            title: t('remove'),
            onPress: () => removeEntry(entry),
          },
        ]}
      />
      <WishlistNoteSheet key={entry.artist.id} {...noteSheet} entry={entry} />
    </>
  );
}
