import {useState, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {
  ArtistInput,
  LineupEntryInput,
} from '@stublight/domain/concerts/concertInput';
import {Field, getFieldTone} from '../../../components/forms/Field';
import {Button} from '../../../components/primitives/Button';
import {ListCard} from '../../../components/primitives/ListCard';
import {useSheet} from '../../../components/sheets/useSheet';
import type {ConcertFormValues} from '../concertFormValues';
import {appendArtists, setOnlyHeadliner} from '../lineupEdits';
import {useFormField} from '../useFormField';
import {useFormStatus} from '../useFormStatus';
import {useUncertaintyWarning} from '../useUncertaintyWarning';
import {AddArtistRow} from './AddArtistRow';
import {LineupEntryRow} from './LineupEntryRow';
import {PasteLineupSheet} from './PasteLineupSheet';

const COLLAPSED_ENTRY_COUNT = 6;

export function LineupField({
  concertId,
  onFirstArtistAdded,
}: {
  concertId: string | undefined;
  onFirstArtistAdded: () => void;
}): ReactElement {
  const {t} = useTranslation(['concertForm', 'concertDetail']);
  const lineup = useFormField('lineup');
  const {control} = useFormContext<ConcertFormValues>();
  const isTypingFirstArtist = useWatch({
    control,
    name: ['lineup', 'artistText'],
    compute: ([entries, text]) => entries.length === 0 && text.trim() !== '',
  });
  const isFestival = useWatch({
    control,
    name: 'festivalName',
    compute: festivalName => festivalName.trim() !== '',
  });
  const [pasteSheet, openPasteSheet] = useSheet();
  // A saved festival's lineup would push the other fields off the screen.
  const [isExpanded, setIsExpanded] = useState(concertId === undefined);
  const visibleEntries = isExpanded
    ? lineup.value
    : lineup.value.slice(0, COLLAPSED_ENTRY_COUNT);
  const canMissArtists =
    useFormStatus() === 'attended' && lineup.value.length > 1;
  const messages = {
    error: isTypingFirstArtist ? undefined : lineup.error,
    warning: useUncertaintyWarning('lineup', lineup),
  };

  function addArtists(artists: ArtistInput[]): void {
    lineup.setValue(appendArtists(lineup.value, artists));
    setIsExpanded(true);
  }

  function addArtist(artist: ArtistInput): void {
    addArtists([artist]);
    if (lineup.value.length === 0) onFirstArtistAdded();
  }

  /** Null removes the entry. */
  function replaceEntry(
    entryIndex: number,
    replacement: LineupEntryInput | null,
  ): void {
    lineup.setValue(
      lineup.value.flatMap((entry, index) =>
        index === entryIndex ? (replacement ?? []) : entry,
      ),
    );
  }

  return (
    <Field label={t('artists')} {...messages}>
      <ListCard tone={getFieldTone(messages)}>
        {visibleEntries.map((entry, index) => (
          <LineupEntryRow
            key={index}
            concertId={concertId}
            entry={entry}
            otherEntries={lineup.value.filter(other => other !== entry)}
            canBeMissed={canMissArtists}
            isFestival={isFestival}
            onChange={replacement => replaceEntry(index, replacement)}
            onMakeHeadliner={() =>
              lineup.setValue(setOnlyHeadliner(lineup.value, index))
            }
            onRemove={() => replaceEntry(index, null)}
          />
        ))}
        {visibleEntries.length < lineup.value.length && (
          <Button
            variant="text"
            label={t('concertDetail:showAllArtists', {
              count: lineup.value.length,
            })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <AddArtistRow
          autoFocus={lineup.value.length === 0}
          onAdd={addArtist}
          onPasteLineup={openPasteSheet}
        />
      </ListCard>
      <PasteLineupSheet
        {...pasteSheet}
        onAdd={names => addArtists(names.map(name => ({name})))}
      />
    </Field>
  );
}
