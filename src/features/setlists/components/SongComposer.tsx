import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {TextField} from '../../../components/forms/TextField';
import {Chip} from '../../../components/primitives/Chip';
import {ChipRow} from '../../../components/primitives/ChipRow';
import {IconButton} from '../../../components/primitives/IconButton';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {selectSongSuggestions, type SetlistKey} from '../setlistQueries';
import type {SetlistActions} from '../useSetlistActions';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {findSetlistProblem} from '@stublight/domain/setlists/findSetlistProblem';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';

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
  const [error, setError] = useState<string>();
  const suggestions =
    useDatabaseQuery(selectSongSuggestions, setlistKey, text) ?? [];
  const typedTitle = text.trim();

  /** A song that follows an encore is an encore too. */
  async function addSong(title: string): Promise<void> {
    if (title === '') return;
    const song = {
      title,
      isEncore: existingSongs.at(-1)?.isEncore ?? false,
      note: null,
    };
    const problem = findSetlistProblem([...existingSongs, song]);
    setError(problem && t(`problems.${problem}`));
    if (problem) return;

    setText('');
    const isSaved = await onAdd([song]);
    if (!isSaved) setText(text);
  }

  return (
    <>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(title => (
            <Chip
              key={title}
              icon="plus"
              label={title}
              aria-label={t('addSuggestion', {title})}
              onPress={() => addSong(title)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        isLabelHidden
        icon="music-note"
        label={t('songInput')}
        placeholder={t('songInput')}
        error={error}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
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
    </>
  );
}
