import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/layout/Section';
import {ListCard} from '../../components/primitives/ListCard';
import {ListRow} from '../../components/primitives/ListRow';
import {useSheet} from '../../components/sheets/useSheet';
import type {WishlistEntry} from '../../database/queries/wishlistQueries';
import {WishlistNoteSheet} from './components/WishlistNoteSheet';
import {useWishlistActions} from './useWishlistActions';

export function WishlistSection({entry}: {entry: WishlistEntry}): ReactElement {
  const {t} = useTranslation('wishlist');
  const {openConcertForm} = useWishlistActions();
  const [noteSheet, openNoteSheet] = useSheet();
  return (
    <Section icon="bookmark-outline" title={t('title')}>
      <ListCard>
        <ListRow
          icon="note-edit-outline"
          title={entry.note ? t('note') : t('addNote')}
          subtitle={entry.note}
          onPress={openNoteSheet}
        />
        <ListRow
          icon="ticket-confirmation-outline"
          title={t('addConcert')}
          subtitle={t('addConcertHint')}
          onPress={() => openConcertForm(entry)}
        />
      </ListCard>
      <WishlistNoteSheet {...noteSheet} entry={entry} />
    </Section>
  );
}
