import {useTranslation} from 'react-i18next';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {
  planUserEdit,
  type RecordChange,
} from '../../database/mutations/recordChanges';
import {
  planSetlistCreation,
  planSetlistOrder,
} from '../../database/mutations/setlistChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectSetlistItems, type SetlistKey} from './queries/setlistQueries';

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

  function saveChanges(changes: RecordChange[]): Promise<boolean> {
    return runMutation((database, nowMs) =>
      writeChanges(database, nowMs, () => changes),
    );
  }

  function setDeletedAt(
    itemIds: string[],
    deletedAt: number | null,
  ): Promise<boolean> {
    return saveChanges(
      itemIds.map(id => planUserEdit('setlist_items', id, {deletedAt})),
    );
  }

  return {
    appendSongs: songs =>
      runMutation((database, nowMs) =>
        writeChanges(database, nowMs, async () => {
          const items = await selectSetlistItems(database, setlistKey);
          const nextPosition = (items.at(-1)?.position ?? -1) + 1;
          return planSetlistCreation(
            setlistKey.concertId,
            setlistKey.artistId,
            songs,
            nextPosition,
          );
        }),
      ),
    editItem: (itemId, edit) =>
      saveChanges([planUserEdit('setlist_items', itemId, edit)]),
    reorderItems: orderedItemIds =>
      saveChanges(planSetlistOrder(orderedItemIds)),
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
