import type {Database} from '@nozbe/watermelondb';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {removeUnstorableCharacters} from '@stublight/domain/text/storableText';
import {TextField} from '../forms/TextField';
import {Button} from '../primitives/Button';
import {useDatabaseMutation} from '../useDatabaseMutation';
import {Sheet, type SheetState} from './Sheet';

interface NameSheetProps extends SheetState {
  /** The i18n namespace whose `rename` keys word the sheet. */
  namespace: 'festivals' | 'companions';
  currentName: string;
  writeName: (database: Database, name: string, nowMs: number) => Promise<void>;
  onSaved?: (name: string) => void;
}

/** Edits a name that several concerts hold as text. */
export function NameSheet({
  namespace,
  currentName,
  writeName,
  onSaved,
  ...sheetState
}: NameSheetProps): ReactElement {
  const {t} = useTranslation([namespace, 'common']);
  const runMutation = useDatabaseMutation();
  const [unsavedText, setUnsavedText] = useState<string>();
  const text = unsavedText ?? currentName;
  const name = removeUnstorableCharacters(text).trim();

  async function saveName(): Promise<void> {
    if (name === '') return;
    sheetState.onClose();
    const isSaved = await runMutation((database, nowMs) =>
      writeName(database, name, nowMs),
    );
    if (!isSaved) return;
    setUnsavedText(undefined);
    onSaved?.(name);
  }

  return (
    <Sheet
      {...sheetState}
      title={t('rename.title')}
      subtitle={t('rename.hint')}
      footer={
        <Button
          label={t('common:save')}
          disabled={name === ''}
          onPress={saveName}
        />
      }>
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        label={t('rename.name')}
        maxLength={MAX_NAME_LENGTH}
        error={name === '' ? t('rename.missingName') : undefined}
        value={text}
        onChangeText={setUnsavedText}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
