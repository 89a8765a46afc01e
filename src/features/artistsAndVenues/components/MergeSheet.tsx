import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatEntityName} from '../../../components/entities/formatEntityName';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import type {SheetState} from '../../../components/sheets/Sheet';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
import {
  mergeEntity,
  unmergeEntity,
} from '../../../database/mutations/entityMutations';
import type {Entity} from '../../../database/queries/entityQueries';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {selectMergeSummary} from '../queries/selectMergeSummary';

interface MergeSheetProps extends SheetState {
  table: MergeableTable;
  source: Entity;
  target: Entity;
  onMerged?: () => void;
}

/** Lists what would move from `source` to `target`, and merges them on confirmation. */
export function MergeSheet({
  table,
  source,
  target,
  onMerged,
  ...sheetState
}: MergeSheetProps): ReactElement {
  const {t} = useTranslation([table, 'artists', 'search', 'common']);
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  const summary = useTimeDependentQuery(selectMergeSummary, table, source.id);

  function undoMerge(): void {
    runMutation((database, nowMs) =>
      unmergeEntity(database, table, source.id, nowMs),
    );
  }

  function mergeWithUndo(): void {
    runMutation(async (database, nowMs) => {
      await mergeEntity(database, table, source.id, target.id, nowMs);
      showToast({
        message: t('merge.done', {target: target.name}),
        action: {label: t('common:undo'), onPress: undoMerge},
      });
      onMerged?.();
    });
  }

  return (
    <ConfirmSheet
      {...sheetState}
      title={t('merge.confirmTitle', {target: target.name})}
      message={t('merge.confirmMessage', {
        source: formatEntityName(source),
        target: formatEntityName(target),
      })}
      confirmLabel={t('merge.confirm')}
      onConfirm={mergeWithUndo}>
      {summary && (
        <ListCard>
          <ListRow
            icon="ticket-confirmation-outline"
            title={t('search:count.concerts', {count: summary.concertCount})}
          />
          {summary.songCount > 0 && (
            <ListRow
              icon="format-list-numbered"
              title={t('artists:merge.songs', {count: summary.songCount})}
            />
          )}
          {summary.isOnWishlist && (
            <ListRow
              icon="bookmark-outline"
              title={t('artists:merge.wishlistEntry')}
            />
          )}
        </ListCard>
      )}
    </ConfirmSheet>
  );
}
