import {countBy, difference, identity, uniq} from 'es-toolkit';
import {findNotesConflicts} from '@stublight/domain/records/notesVersions';
import {selectConcertSetlists} from '../../../src/features/setlists/queries/setlistQueries';
import {SETLIST_TITLES} from './contentOperations';
import {selectAllConcerts} from './invariants';

const splitLines = text => text.match(/.+/g) ?? [];
const getNotesTexts = concert => [
  concert.notes,
  ...findNotesConflicts(concert),
];

/** Returns the typed lines that no user removed, and that none of `concerts` shows. */
export function findLostNotesLines(journal, concerts) {
  const removedLines = journal.erasedNotes.flatMap(({text, replacement}) =>
    difference(splitLines(text), splitLines(replacement)),
  );
  return difference(uniq(journal.writtenNotes.flatMap(splitLines)), [
    ...removedLines,
    ...concerts.flatMap(getNotesTexts).flatMap(splitLines),
  ]);
}

/** Returns the texts that were written once, then replaced or discarded, and still show. */
export function findRevivedNotes(journal, concerts) {
  const writeCounts = countBy(journal.writtenNotes, identity);
  return journal.erasedNotes.filter(
    ({concertId, text}) =>
      text !== '' &&
      writeCounts[text] === 1 &&
      concerts.some(
        concert =>
          concert.id === concertId && getNotesTexts(concert).includes(text),
      ),
  );
}

/** Returns the added companions who are missing, and the removed ones who are back. */
export function findWrongCompanions(journal, concerts) {
  return journal.addedCompanions.filter(({concertId, name}) =>
    concerts.some(
      concert =>
        concert.id === concertId &&
        concert.companions.includes(name) ===
          journal.removedCompanions.includes(name),
    ),
  );
}

export async function findDoubledSongs(database) {
  const expectedCounts = countBy(SETLIST_TITLES, identity);
  const doubledTitles = [];
  for (const concert of await selectAllConcerts(database)) {
    for (const {items} of await selectConcertSetlists(database, concert)) {
      const counts = countBy(items, item => item.title);
      doubledTitles.push(
        ...SETLIST_TITLES.filter(
          title => counts[title] > expectedCounts[title],
        ),
      );
    }
  }
  return doubledTitles;
}
