import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {parseSetlistText} from '@stublight/domain/setlists/parseSetlistText';
import {Field} from '../../../components/forms/Field';
import {TextField} from '../../../components/forms/TextField';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {SetlistPreview} from '../../setlists/SetlistPreview';
import {useFormField} from '../useFormField';
import {useUncertaintyWarning} from '../useUncertaintyWarning';

export interface SectionProps {
  concertId: string | undefined;
  autoFocus: boolean;
}

export function TourField({autoFocus}: SectionProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const tourName = useFormField('tourName');
  const warning = useUncertaintyWarning('tourName', tourName);
  return (
    <TextField
      label={t('sections.tour')}
      warning={warning}
      autoFocus={autoFocus}
      autoCapitalize="words"
      maxLength={MAX_NAME_LENGTH}
      value={tourName.value}
      onChangeText={tourName.setValue}
    />
  );
}

export function FestivalField({autoFocus}: SectionProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const festivalName = useFormField('festivalName');
  const warning = useUncertaintyWarning('festivalName', festivalName);
  return (
    <TextField
      label={t('sections.festival')}
      hint={t('festivalHint')}
      warning={warning}
      autoFocus={autoFocus}
      autoCapitalize="words"
      maxLength={MAX_NAME_LENGTH}
      value={festivalName.value}
      onChangeText={festivalName.setValue}
    />
  );
}

export function NotesField({autoFocus}: SectionProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const notes = useFormField('notes');
  return (
    <TextField
      multiline
      label={t('sections.notes')}
      placeholder={t('notesPlaceholder')}
      error={notes.error}
      autoFocus={autoFocus}
      value={notes.value}
      onChangeText={notes.setValue}
    />
  );
}

/** A new concert takes its first artist's setlist as text; a saved one has the setlist editor. */
export function SetlistField({
  concertId,
  autoFocus,
}: SectionProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const navigation = useAppNavigation();
  const setlistText = useFormField('setlistText');
  if (concertId) {
    return (
      <Field label={t('sections.setlist')}>
        <ListCard>
          <ListRow
            icon="format-list-numbered"
            title={t('editSetlist')}
            onPress={() => navigation.navigate('SetlistEditor', {concertId})}
          />
        </ListCard>
      </Field>
    );
  }
  return (
    <>
      <TextField
        multiline
        label={t('sections.setlist')}
        hint={t('setlistHint')}
        error={setlistText.error}
        autoFocus={autoFocus}
        value={setlistText.value}
        onChangeText={setlistText.setValue}
      />
      <SetlistPreview songs={parseSetlistText(setlistText.value)} />
    </>
  );
}
