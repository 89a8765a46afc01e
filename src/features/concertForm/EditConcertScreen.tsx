import {useDatabase} from '@nozbe/watermelondb/react';
import {useState, type ReactElement} from 'react';
import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {ConcertLoader} from '../../components/concerts/ConcertLoader';
import {useAppNavigation} from '../../components/useAppNavigation';
import type {ScreenProps} from '../../routes';
import {ConcertForm} from './components/ConcertForm';
import type {SectionName} from './components/OptionalSections';
import {toSubmittedInput, type ConcertFormValues} from './concertFormValues';
import {saveEditedConcert} from './saveEditedConcert';

function EditConcertForm({
  concert,
  isDeleted,
  section,
}: {
  concert: ResolvedConcert;
  isDeleted: boolean;
  section?: SectionName;
}): ReactElement {
  const database = useDatabase();
  const navigation = useAppNavigation();
  // Sync can change `concert` while the form is open; edits are measured from the opening version.
  const [initialConcert] = useState(concert);

  async function saveConcert(
    values: ConcertFormValues,
    nowMs: number,
  ): Promise<string> {
    const concertId = await saveEditedConcert(
      database,
      initialConcert,
      toSubmittedInput(values),
      nowMs,
    );
    navigation.popTo('ConcertDetail', {concertId});
    return concertId;
  }

  return (
    <ConcertForm
      concertId={concert.id}
      initialInput={toConcertInput(initialConcert)}
      focusedSection={section}
      isDeleted={isDeleted}
      onSave={saveConcert}
    />
  );
}

export function EditConcertScreen({
  route,
}: ScreenProps<'EditConcert'>): ReactElement {
  const {concertId, section} = route.params;
  return (
    <ConcertLoader concertId={concertId} isForm>
      {(concert, isDeleted) => (
        <EditConcertForm
          concert={concert}
          isDeleted={isDeleted}
          section={section}
        />
      )}
    </ConcertLoader>
  );
}
