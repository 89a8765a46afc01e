import {useTranslation} from 'react-i18next';
import {
  buildLineup,
  type ArtistInput,
} from '@stublight/domain/concerts/concertInput';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {
  addWishlistItem,
  removeBookedWishlistEntries,
  removeWishlistEntry,
  restoreWishlistEntry,
} from '../../database/mutations/wishlistMutations';
import type {WishlistEntry} from '../../database/queries/wishlistQueries';
import {usePlatform} from '../../platform/PlatformContext';

interface WishlistActions {
  addArtist(artist: ArtistInput): void;
  removeEntry(entry: WishlistEntry): void;
  /** Removes the artists of a saved concert if it is upcoming, and offers Undo. */
  removeBookedArtists(concertId: string): void;
  openConcertForm(entry: WishlistEntry): void;
}

export function useWishlistActions(): WishlistActions {
  const {t} = useTranslation(['wishlist', 'common']);
  const navigation = useAppNavigation();
  const {haptics} = usePlatform();
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();

  function addArtist(artist: ArtistInput): void {
    haptics.playSelection();
    runMutation(async (database, nowMs) => {
      await addWishlistItem(database, artist, null, nowMs);
      showToast({message: t('added', {name: artist.name})});
    });
  }

  function restoreEntry(entry: WishlistEntry): void {
    runMutation((database, nowMs) =>
      restoreWishlistEntry(database, entry, nowMs),
    );
  }

  function offerUndo(removedEntries: WishlistEntry[]): void {
    showToast({
      message: t('removed'),
      action: {
        label: t('common:undo'),
        onPress: () => removedEntries.forEach(restoreEntry),
      },
    });
  }

  function removeEntry(entry: WishlistEntry): void {
    runMutation(async (database, nowMs) => {
      await removeWishlistEntry(database, entry, nowMs);
      offerUndo([entry]);
    });
  }

  function removeBookedArtists(concertId: string): void {
    runMutation(async (database, nowMs) => {
      const entries = await removeBookedWishlistEntries(
        database,
        concertId,
        nowMs,
      );
      if (entries.length > 0) offerUndo(entries);
    });
  }

  function openConcertForm({artist, note}: WishlistEntry): void {
    navigation.navigate('AddConcert', {
      draft: {
        values: {
          lineup: buildLineup([artist]),
          status: 'upcoming',
          notes: note,
        },
      },
    });
  }

  return {addArtist, removeEntry, removeBookedArtists, openConcertForm};
}
