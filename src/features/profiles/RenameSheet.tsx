import {useDatabase} from '@nozbe/watermelondb/react';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {removeUnstorableCharacters} from '@stublight/domain/text/storableText';
import {TextField} from '../../components/forms/TextField';
import {Button} from '../../components/primitives/Button';
import {Sheet, type SheetState} from '../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../components/sheets/useDeferredSheetAction';
import {useSheet} from '../../components/sheets/useSheet';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {renameProfile} from '../../database/mutations/profileMutations';
import type {MergeableTable} from '../../database/queries/mergeSql';
import {
  selectNamesake,
  type Profile,
} from '../../database/queries/profileQueries';
import {formatProfileName} from './formatProfileName';
import {MergeSheet} from './MergeSheet';

interface RenameSheetProps extends SheetState {
  table: MergeableTable;
  profile: Profile;
}

/** Offers a merge when the new name belongs to another artist or venue. */
export function RenameSheet({
  table,
  profile,
  ...sheetState
}: RenameSheetProps): ReactElement {
  const {t} = useTranslation([table, 'common']);
  const database = useDatabase();
  const runMutation = useDatabaseMutation();
  const [mergeSheet, openMergeSheet] = useSheet();
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetState.onClose);
  const [unsavedText, setUnsavedText] = useState<string>();
  const [namesake, setNamesake] = useState<Profile | null>(null);
  const text = unsavedText ?? profile.name;
  const name = removeUnstorableCharacters(text).trim();

  function changeText(nextText: string | undefined): void {
    setUnsavedText(nextText);
    setNamesake(null);
  }

  async function saveName(): Promise<void> {
    sheetState.onClose();
    const isSaved = await runMutation((_, nowMs) =>
      renameProfile(database, table, profile.id, name, nowMs),
    );
    if (isSaved) changeText(undefined);
  }

  async function submitName(): Promise<void> {
    if (name === '') return;
    const existingProfile = await selectNamesake(
      database,
      table,
      profile,
      name,
    );
    if (existingProfile) setNamesake(existingProfile);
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
          namesake ? (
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
            namesake
              ? t('rename.taken', {name: formatProfileName(namesake)})
              : undefined
          }
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitName}
        />
      </Sheet>
      {namesake && (
        <MergeSheet
          {...mergeSheet}
          table={table}
          source={profile}
          target={namesake}
        />
      )}
    </>
  );
}
