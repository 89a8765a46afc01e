import {useState, useTransition, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {findSetlistProblem} from '@stublight/domain/setlists/findSetlistProblem';
import {
  parseSetlistText,
  type SetlistSong,
} from '@stublight/domain/setlists/parseSetlistText';
import {Notice} from '../../../components/feedback/Notice';
import {TextField} from '../../../components/forms/TextField';
import {Button} from '../../../components/primitives/Button';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {SetlistPreview} from '../SetlistPreview';
import type {SetlistActions} from '../useSetlistActions';

interface PasteSetlistSheetProps extends SheetState {
  initialText?: string;
  existingSongs: SetlistSong[];
  onAdd: SetlistActions['appendSongs'];
  onHidden?: () => void;
}

export function PasteSetlistSheet({
  initialText = '',
  existingSongs,
  onAdd,
  ...sheetState
}: PasteSetlistSheetProps): ReactElement {
  const {t} = useTranslation('setlists');
  const [text, setText] = useState(initialText);
  const [isSaving, startSaving] = useTransition();
  const songs = parseSetlistText(text);
  const problem = findSetlistProblem([...existingSongs, ...songs]);

  async function addSongs(): Promise<void> {
    if (await onAdd(songs)) setText('');
    sheetState.onClose();
  }

  return (
    <Sheet
      {...sheetState}
      title={t('paste.title')}
      subtitle={t('paste.hint')}
      footer={
        <>
          {problem && (
            <Notice tone="error" message={t(`problems.${problem}`)} />
          )}
          <Button
            label={t('paste.add', {count: songs.length})}
            disabled={songs.length === 0 || problem !== undefined}
            isLoading={isSaving}
            onPress={() => startSaving(addSongs)}
          />
        </>
      }>
      <TextField
        isLabelHidden
        multiline
        autoCorrect={false}
        label={t('paste.field')}
        placeholder={t('paste.field')}
        value={text}
        style={styles.input}
        onChangeText={setText}
      />
      <SetlistPreview songs={songs} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: {maxHeight: 140},
});
