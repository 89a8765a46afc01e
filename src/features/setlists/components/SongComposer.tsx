import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {findSetlistProblem} from '@stublight/domain/setlists/findSetlistProblem';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {SuggestionChip} from '../../../components/forms/SuggestionChip';
import {TextField} from '../../../components/forms/TextField';
import {ChipRow} from '../../../components/primitives/ChipRow';
import {IconButton} from '../../../components/primitives/IconButton';
import {useSheet} from '../../../components/sheets/useSheet';
import {useStableCallback} from '../../../components/useStableCallback';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {
  selectSongSuggestions,
  type SetlistKey,
} from '../queries/setlistQueries';
import type {SetlistActions} from '../useSetlistActions';
import {PasteSetlistSheet} from './PasteSetlistSheet';

interface SongComposerProps {
  setlistKey: SetlistKey;
  existingSongs: SetlistSong[];
  onAdd: SetlistActions['appendSongs'];
}

export function SongComposer({
  setlistKey,
  existingSongs,
  onAdd,
}: SongComposerProps): ReactElement {
  const {t} = useTranslation('setlists');
  const [text, setText] = useState('');
  const [pastedText, setPastedText] = useState('');
  const [pasteSheet, openPasteSheet] = useSheet();
  const [error, setError] = useState<string>();
  const suggestions =
    useDatabaseQuery(selectSongSuggestions, setlistKey, text) ?? [];
  const typedTitle = text.trim();

  /** A song that follows an encore is an encore too. */
  async function addSong(title: string): Promise<void> {
    if (title === '') return;
    const isEncore = existingSongs.at(-1)?.isEncore ?? false;
    const song = {title, isEncore, note: null};
    const problem = findSetlistProblem([...existingSongs, song]);
    setError(problem && t(`problems.${problem}`));
    if (problem) return;

    setText('');
    const isSaved = await onAdd([song]);
    if (!isSaved) setText(text);
  }

  const addSuggestion = useStableCallback(addSong);

  /** The input is multiline, so that a pasted setlist keeps its line breaks. */
  function changeText(newText: string): void {
    if (newText.trim().includes('\n')) {
      setPastedText(newText);
      openPasteSheet();
    } else if (newText.includes('\n')) addSong(newText.trim());
    else setText(newText);
  }

  return (
    <>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(title => (
            <SuggestionChip
              key={title}
              icon="plus"
              label={title}
              aria-label={t('addSuggestion', {title})}
              onSelect={addSuggestion}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        isLabelHidden
        multiline
        icon="music-note"
        label={t('songInput')}
        placeholder={t('songInput')}
        error={error}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={text}
        style={styles.input}
        onChangeText={changeText}
        onSubmitEditing={() => addSong(typedTitle)}
        trailing={
          <IconButton
            variant="plain"
            icon="plus-circle"
            color="accentText"
            label={t('addSong')}
            disabled={typedTitle === ''}
            onPress={() => addSong(typedTitle)}
          />
        }
      />
      <DiscardGuard hasUnsavedChanges={typedTitle !== ''} />
      <PasteSetlistSheet
        key={pastedText}
        {...pasteSheet}
        initialText={pastedText}
        existingSongs={existingSongs}
        onAdd={onAdd}
        onHidden={() => setPastedText('')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 50, maxHeight: 120, paddingVertical: 14},
});
