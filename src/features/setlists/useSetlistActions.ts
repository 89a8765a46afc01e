import {useTranslation} from 'react-i18next';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {planSetlistOrder} from '../../database/mutations/setlistChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import type {SetlistKey} from './queries/setlistQueries';
import {appendSongs, editSetlistItems} from './setlistMutations';

/** Each action saves at once, and resolves with whether it succeeded. */
export interface SetlistActions {
  appendSongs(songs: SetlistSong[]): Promise<boolean>;
  editItem(itemId: string, edit: Partial<SetlistSong>): Promise<boolean>;
  reorderItems(orderedItemIds: string[]): Promise<boolean>;
  /** Offers Undo. */
  removeItems(itemIds: string[]): Promise<boolean>;
}

export function useSetlistActions(setlistKey: SetlistKey): SetlistActions {
  const {t} = useTranslation(['setlists', 'common']);
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();

  function setDeletedAt(
    itemIds: string[],
    deletedAt: number | null,
  ): Promise<boolean> {
    return runMutation((database, nowMs) =>
      editSetlistItems(database, setlistKey, itemIds, {deletedAt}, nowMs),
    );
  }

  return {
    appendSongs: songs =>
      runMutation((database, nowMs) =>
        appendSongs(database, setlistKey, songs, nowMs),
      ),
    editItem: (itemId, edit) =>
      runMutation((database, nowMs) =>
        editSetlistItems(database, setlistKey, [itemId], edit, nowMs),
      ),
    reorderItems: orderedItemIds =>
      runMutation((database, nowMs) =>
        writeChanges(database, nowMs, () => planSetlistOrder(orderedItemIds)),
      ),
    removeItems: async itemIds => {
      const isRemoved = await setDeletedAt(itemIds, Date.now());
      if (isRemoved) {
        showToast({
          message: t('removed', {count: itemIds.length}),
          action: {
            label: t('common:undo'),
            onPress: () => setDeletedAt(itemIds, null),
          },
        });
      }
      return isRemoved;
    },
  };
}
