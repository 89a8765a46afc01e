import {useDatabase} from '@nozbe/watermelondb/react';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {removeUnstorableCharacters} from '@stublight/domain/text/storableText';
import {formatEntityName} from '../../../components/entities/formatEntityName';
import {TextField} from '../../../components/forms/TextField';
import {Button} from '../../../components/primitives/Button';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';
import {useSheet} from '../../../components/sheets/useSheet';
import {useDatabaseMutation} from '../../../components/useDatabaseMutation';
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
  const {t} = useTranslation([table, 'common']);
  const database = useDatabase();
  const runMutation = useDatabaseMutation();
  const [mergeSheet, openMergeSheet] = useSheet();
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetState.onClose);
  const [unsavedText, setUnsavedText] = useState<string>();
  const [nameConflict, setNameConflict] = useState<Entity | null>(null);
  const text = unsavedText ?? entity.name;
  const name = removeUnstorableCharacters(text).trim();

  function changeText(nextText: string | undefined): void {
    setUnsavedText(nextText);
    setNameConflict(null);
  }

  async function saveName(): Promise<void> {
    sheetState.onClose();
    const isSaved = await runMutation((_, nowMs) =>
      renameEntity(database, table, entity.id, name, nowMs),
    );
    if (isSaved) changeText(undefined);
  }

  async function submitName(): Promise<void> {
    if (name === '') return;
    const existingEntity = await selectNameConflict(
      database,
      table,
      entity,
      name,
    );
    if (existingEntity) setNameConflict(existingEntity);
    else await saveName();
  }

  return (
    <>
      <Sheet
        {...sheetState}
        title={t('rename.title')}
        subtitle={t('rename.hint')}
        onHidden={onHidden}
        footer={
          nameConflict ? (
            <>
              <Button
                icon="call-merge"
                label={t('rename.merge')}
                onPress={() => closeThenRun(openMergeSheet)}
              />
              <Button
                variant="secondary"
                label={t('rename.keepBoth')}
                onPress={saveName}
              />
            </>
          ) : (
            <Button
              label={t('common:save')}
              disabled={name === ''}
              onPress={submitName}
            />
          )
        }>
        <TextField
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          label={t('rename.name')}
          maxLength={MAX_NAME_LENGTH}
          error={name === '' ? t('rename.missingName') : undefined}
          warning={
            nameConflict
              ? t('rename.taken', {name: formatEntityName(nameConflict)})
              : undefined
          }
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitName}
        />
      </Sheet>
      {nameConflict && (
        <MergeSheet
          {...mergeSheet}
          table={table}
          source={entity}
          target={nameConflict}
        />
      )}
    </>
  );
}
