import type {Database} from '@nozbe/watermelondb';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatEntityName} from '../../../components/entities/formatEntityName';
import {
  NameSheet,
  type NameConflict,
} from '../../../components/sheets/NameSheet';
import type {SheetState} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {renameEntity} from '../../../database/mutations/entityMutations';
import {
  selectNameConflict,
  type Entity,
} from '../../../database/queries/entityQueries';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import {MergeSheet} from './MergeSheet';

interface RenameSheetProps extends SheetState {
  table: MergeableTable;
  entity: Entity;
}

/** Offers a merge when the new name belongs to another artist or venue. */
export function RenameSheet({
  table,
  entity,
  ...sheetState
}: RenameSheetProps): ReactElement {
  const {t} = useTranslation(table);
  const [mergeSheet, openMergeSheet] = useSheet();
  const [mergeTarget, setMergeTarget] = useState<Entity | null>(null);

  async function findConflict(
    database: Database,
    name: string,
  ): Promise<NameConflict | undefined> {
    const target = await selectNameConflict(database, table, entity, name);
    setMergeTarget(target);
    if (target === null) return undefined;
    return {
      message: t('rename.taken', {name: formatEntityName(target)}),
      onMerge: openMergeSheet,
    };
  }

  return (
    <>
      <NameSheet
        {...sheetState}
        namespace={table}
        currentName={entity.name}
        findConflict={findConflict}
        writeName={(database, name, nowMs) =>
          renameEntity(database, table, entity.id, name, nowMs)
        }
      />
      {mergeTarget && (
        <MergeSheet
          {...mergeSheet}
          table={table}
          source={entity}
          target={mergeTarget}
        />
      )}
    </>
  );
}
