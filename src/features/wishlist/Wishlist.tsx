import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ArtistImage} from '../../components/artwork/ArtistImage';
import {EmptyState} from '../../components/feedback/EmptyState';
import {CardList, CardListSkeleton} from '../../components/lists/CardList';
import {RowCard} from '../../components/lists/RowCard';
import {IconButton} from '../../components/primitives/IconButton';
import {useSheet} from '../../components/sheets/useSheet';
import {useAppNavigation} from '../../components/useAppNavigation';
import type {WishlistEntry} from '../../database/queries/wishlistQueries';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {WishlistEntryMenu} from './components/WishlistEntryMenu';
import {useWishlistActions} from './useWishlistActions';

interface WishlistProps {
  /** Undefined while loading. */
  entries: WishlistEntry[] | undefined;
  onAdd: () => void;
}

export function Wishlist({entries, onAdd}: WishlistProps): ReactElement {
  const {t} = useTranslation('wishlist');
  const navigation = useAppNavigation();
  const {openConcertForm} = useWishlistActions();
  const [menuSheet, openMenuSheet] = useSheet();
  const [menuEntry, setMenuEntry] = useState<WishlistEntry>();

  function openMenu(entry: WishlistEntry): void {
    setMenuEntry(entry);
    openMenuSheet();
  }

  function renderEntry(entry: WishlistEntry): ReactElement {
    const {id: artistId, name} = entry.artist;
    return (
      <RowCard
        title={name}
        subtitle={entry.note}
        leading={<ArtistImage artist={entry.artist} size={56} isRound />}
        onPress={() => navigation.navigate('Artist', {artistId})}>
        <IconButton
          icon="calendar-plus"
          color="accentText"
          label={t('addConcertOf', {name})}
          onPress={() => openConcertForm(entry)}
        />
        <IconButton
          variant="plain"
          icon="dots-horizontal"
          color="textSubtle"
          label={t('moreFor', {name})}
          onPress={() => openMenu(entry)}
        />
      </RowCard>
    );
  }

  if (entries === undefined) return <CardListSkeleton />;
  return (
    <>
      <CardList
        data={entries}
        keyExtractor={entry => entry.artist.id}
        renderItem={({item}) => renderEntry(item)}
        ListEmptyComponent={
          <FirstSyncGuard>
            <EmptyState
              icon="bookmark-outline"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{icon: 'plus', label: t('empty.action'), onPress: onAdd}}
            />
          </FirstSyncGuard>
        }
      />
      {menuEntry && <WishlistEntryMenu {...menuSheet} entry={menuEntry} />}
    </>
  );
}
