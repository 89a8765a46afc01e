import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LineupEntryInput} from '@stublight/domain/concerts/concertInput';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {TextField} from '../../../components/forms/TextField';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {correctArtistName, hasArtist, hasHeadliner} from '../lineupEdits';

interface LineupEntryFormProps {
  entry: LineupEntryInput;
  otherEntries: LineupEntryInput[];
  onChange: (entry: LineupEntryInput) => void;
}

function LineupEntryForm({
  entry,
  otherEntries,
  onChange,
}: LineupEntryFormProps): ReactElement {
  const {t} = useTranslation(['concertForm', 'common']);
  const [text, setText] = useState(entry.artist.name);
  const [role, setRole] = useState(entry.role);
  const editedEntry = correctArtistName({...entry, role}, text.trim());
  const isRepeated = hasArtist(otherEntries, editedEntry.artist);
  const isValid = text.trim() !== '' && !isRepeated;

  return (
    <>
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        label={t('entry.name')}
        hint={t('entry.hint')}
        error={isRepeated ? t('entry.repeated') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => isValid && onChange(editedEntry)}
      />
      {hasHeadliner(otherEntries) && (
        <ListCard>
          <SwitchRow
            icon="star-circle-outline"
            title={t('entry.coHeadliner')}
            value={role === 'headliner'}
            onValueChange={isOn => setRole(isOn ? 'headliner' : 'support')}
          />
        </ListCard>
      )}
      <Button
        label={t('common:done')}
        disabled={!isValid}
        onPress={() => onChange(editedEntry)}
      />
    </>
  );
}

export function LineupEntrySheet({
  isOpen,
  onClose,
  onChange,
  ...formProps
}: SheetState & LineupEntryFormProps): ReactElement {
  const {t} = useTranslation('concertForm');

  function submitEntry(entry: LineupEntryInput): void {
    onClose();
    onChange(entry);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('entry.title')}>
      <LineupEntryForm {...formProps} onChange={submitEntry} />
    </Sheet>
  );
}
