import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {AppText} from '../../components/primitives/AppText';
import {Button} from '../../components/primitives/Button';
import {IconButton} from '../../components/primitives/IconButton';
import {useSheet} from '../../components/sheets/useSheet';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {undoChanges} from '../../database/mutations/undoableChanges';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {applyBulkEdit, type BulkEdit} from './applyBulkEdit';
import {EditButtons} from './components/EditButtons';
import {EditSheet} from './components/EditSheet';
import {selectConcertIds} from './queries/selectConcertIds';
import type {ConcertSelection} from './useConcertSelection';

interface BulkEditBarProps {
  selection: ConcertSelection;
  /** The list's concerts, for "Select all". */
  filter: ConcertFilter;
}

/** A screen's footer while concerts are selected. */
export function BulkEditBar({
  selection,
  filter,
}: BulkEditBarProps): ReactElement {
  const {t} = useTranslation(['bulkEdit', 'common']);
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();
  const [sheet, openSheet] = useSheet();
  const [editKind, setEditKind] = useState<BulkEdit['kind']>('status');
  const listedIds = useTimeDependentQuery(selectConcertIds, filter) ?? [];
  const selectedCount = selection.ids.size;

  function startEdit(kind: BulkEdit['kind']): void {
    setEditKind(kind);
    openSheet();
  }

  function applyWithUndo(edit: BulkEdit): void {
    runMutation(async (database, nowMs) => {
      const ids = [...selection.ids];
      const changes = await applyBulkEdit(database, ids, edit, nowMs);
      const count = changes.filter(({table}) => table === 'concerts').length;
      const undoEdit = (): Promise<boolean> =>
        runMutation((_, undoMs) => undoChanges(database, changes, undoMs));
      selection.clear();
      showToast({
        message: t(edit.kind === 'deletion' ? 'deleted' : 'updated', {count}),
        action:
          count > 0 ? {label: t('common:undo'), onPress: undoEdit} : undefined,
      });
    });
  }

  return (
    <>
      <View style={styles.summary}>
        <IconButton icon="close" label={t('clear')} onPress={selection.clear} />
        <AppText aria-live="polite" variant="header" style={styles.count}>
          {t('selected', {count: selectedCount})}
        </AppText>
        {listedIds.some(id => !selection.ids.has(id)) && (
          <Button
            isCompact
            variant="text"
            label={t('selectAll', {count: listedIds.length})}
            onPress={() =>
              selection.selectIds([...selection.ids, ...listedIds])
            }
            style={styles.selectAllButton}
          />
        )}
      </View>
      <EditButtons onPress={startEdit} />
      <EditSheet
        {...sheet}
        kind={editKind}
        selectedCount={selectedCount}
        onApply={applyWithUndo}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  count: {flexGrow: 1},
  selectAllButton: {flexShrink: 1, paddingHorizontal: 0},
});
