import {combineNotes} from '@stublight/domain/concerts/combineNotes';
import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import {findNotesConflicts} from '@stublight/domain/records/notesVersions';
import {resolveNotesConflict} from '../../../src/database/mutations/notesConflictMutations';
import {updateConcert} from '../../../src/database/mutations/updateConcert';
import {selectSetlistItems} from '../../../src/features/setlists/queries/setlistQueries';
import {
  appendSongs,
  editSetlistItems,
} from '../../../src/features/setlists/setlistMutations';

export const SETLIST_TITLES = ['Intro', 'Babies', 'Intro', 'Sunrise'];

/** What the users typed and knowingly removed. Every line and companion is unique. */
export function createJournal() {
  return {
    concertCount: 0,
    writtenNotes: [],
    erasedNotes: [],
    addedCompanions: [],
    removedCompanions: [],
  };
}

export function submitForm({database, concert, nowMs}, inputChanges) {
  return updateConcert(
    database,
    concert,
    {...toConcertInput(concert), ...inputChanges},
    nowMs,
  );
}

function recordNotesEdit({journal, concert}, seenTexts, notes) {
  if (notes !== concert.notes) journal.writtenNotes.push(notes);
  for (const text of seenTexts.filter(seenText => seenText !== notes))
    journal.erasedNotes.push({concertId: concert.id, text, replacement: notes});
}

function submitNotes(context, lines) {
  const notes = lines.join('\n').trim();
  recordNotesEdit(context, [context.concert.notes], notes);
  return submitForm(context, {notes});
}

function addNotesLine(context) {
  const line = `Line ${context.journal.writtenNotes.length}`;
  return submitNotes(context, [context.concert.notes, line]);
}

function deleteNotesLine(context) {
  return submitNotes(context, context.concert.notes.split('\n').slice(1));
}

async function resolveConflict(context) {
  const {database, random, concert, nowMs} = context;
  const [text] = findNotesConflicts(concert);
  if (text === undefined) return;
  const notes = random.pickItem([
    concert.notes,
    text,
    combineNotes(concert.notes, text),
  ]);
  recordNotesEdit(context, [concert.notes, text], notes);
  await resolveNotesConflict(database, concert, text, notes, nowMs);
}

function addCompanion(context) {
  const {journal, concert} = context;
  const name = `Friend ${journal.addedCompanions.length}`;
  journal.addedCompanions.push({concertId: concert.id, name});
  return submitForm(context, {companions: [...concert.companions, name]});
}

function removeCompanion(context) {
  const [name, ...companions] = context.concert.companions;
  context.journal.removedCompanions.push(name);
  return submitForm(context, {companions});
}

/** Pastes the setlist if the headliner has none, and else deletes it. */
async function toggleSetlist({database, concert, nowMs}) {
  const setlistKey = {concertId: concert.id, artistId: concert.headliner.id};
  const items = await selectSetlistItems(database, setlistKey);
  if (items.length > 0) {
    const itemIds = items.map(item => item.id);
    return editSetlistItems(
      database,
      setlistKey,
      itemIds,
      {deletedAt: nowMs},
      nowMs,
    );
  }
  const songs = SETLIST_TITLES.map(title => ({
    title,
    isEncore: false,
    note: null,
  }));
  return appendSongs(database, setlistKey, songs, nowMs);
}

/** They edit the first concert, so that devices collide, or that of a form left open. */
export const CONTENT_OPERATIONS = [
  ...[
    addNotesLine,
    addNotesLine,
    deleteNotesLine,
    resolveConflict,
    addCompanion,
    removeCompanion,
    toggleSetlist,
    toggleSetlist,
  ].map(
    runOperation => context =>
      runOperation({...context, concert: context.firstConcert}),
  ),
  ...[addNotesLine, addCompanion].map(
    runOperation => context =>
      runOperation({...context, concert: context.openFormConcert}),
  ),
  addNotesLine,
  toggleSetlist,
];
