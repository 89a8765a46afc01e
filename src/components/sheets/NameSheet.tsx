import type {Database} from '@nozbe/watermelondb';
import {useDatabase} from '@nozbe/watermelondb/react';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {removeUnstorableCharacters} from '@stublight/domain/text/storableText';
import {TextField} from '../forms/TextField';
import {Button} from '../primitives/Button';
import {useDatabaseMutation} from '../useDatabaseMutation';
import {Sheet, type SheetState} from './Sheet';
import {useDeferredSheetAction} from './useDeferredSheetAction';

/** Another record has the new name. */
export interface NameConflict {
  message: string;
  onMerge: () => void;
}

interface NameSheetProps extends SheetState {
  /** The i18n namespace whose `rename` keys word the sheet. */
  namespace: 'artists' | 'venues' | 'festivals' | 'companions';
  currentName: string;
  /** For a conflict, the sheet offers a merge before it saves. */
  findConflict?: (
    database: Database,
    name: string,
  ) => Promise<NameConflict | undefined>;
  writeName: (database: Database, name: string, nowMs: number) => Promise<void>;
  onSaved?: (name: string) => void;
}

export function NameSheet({
  namespace,
  currentName,
  findConflict,
  writeName,
  onSaved,
  ...sheetState
}: NameSheetProps): ReactElement {
  const {t} = useTranslation([namespace, 'common']);
  const database = useDatabase();
  const runMutation = useDatabaseMutation();
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetState.onClose);
  const [unsavedText, setUnsavedText] = useState<string>();
  const [conflict, setConflict] = useState<NameConflict>();
  const text = unsavedText ?? currentName;
  const name = removeUnstorableCharacters(text).trim();

  function changeText(nextText: string | undefined): void {
    setUnsavedText(nextText);
    setConflict(undefined);
  }

  async function saveName(): Promise<void> {
    sheetState.onClose();
    const isSaved = await runMutation((_, nowMs) =>
      writeName(database, name, nowMs),
    );
    if (!isSaved) return;
    changeText(undefined);
    onSaved?.(name);
  }

  async function submitName(): Promise<void> {
    if (name === '') return;
    const foundConflict = await findConflict?.(database, name);
    if (foundConflict) setConflict(foundConflict);
    else await saveName();
  }

  return (
    <Sheet
      {...sheetState}
      title={t('rename.title')}
      subtitle={t('rename.hint')}
      onHidden={onHidden}
      footer={
        conflict ? (
          <>
            <Button
              icon="call-merge"
              label={t('common:nameSheet.merge')}
              onPress={() => closeThenRun(conflict.onMerge)}
            />
            <Button
              variant="secondary"
              label={t('common:nameSheet.keepBoth')}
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
        label={t('common:nameSheet.name')}
        maxLength={MAX_NAME_LENGTH}
        error={name === '' ? t('rename.missingName') : undefined}
        warning={conflict?.message}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
