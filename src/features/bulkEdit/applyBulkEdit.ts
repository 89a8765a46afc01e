import type {Database} from '@nozbe/watermelondb';
import {uniqBy} from 'es-toolkit';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {getConcertStatus} from '@stublight/domain/concerts/concertStatus';
import {MAX_COMPANION_COUNT} from '@stublight/domain/limits';
import type {
  Concert,
  ConcertStatus,
} from '@stublight/domain/records/recordTypes';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {planVenueChange} from '../../database/mutations/planVenueChange';
import {
  planDeletion,
  planUserEdit,
  type RecordChange,
} from '../../database/mutations/recordChanges';
import {
  writeUndoableChanges,
  type AppliedChange,
} from '../../database/mutations/undoableChanges';
import {loadVenueResolver} from '../../database/mutations/venueResolver';
import {selectRecordsByIds} from '../../database/selectRows';

export type BulkEdit =
  | {kind: 'status'; status: ConcertStatus}
  | {kind: 'festivalName' | 'tourName'; name: string | null}
  | {kind: 'companion'; name: string}
  | {kind: 'venue'; venue: VenueInput}
  | {kind: 'deletion'};

/** A concert that has not started cannot have been missed, and stays as it is. */
function planStatusEdit(
  {id, startAt}: Concert,
  chosenStatus: ConcertStatus,
  nowMs: number,
): RecordChange[] {
  const status = getConcertStatus({status: chosenStatus, startAt}, nowMs);
  if (chosenStatus === 'missed' && status === 'upcoming') return [];
  return [planUserEdit('concerts', id, {status})];
}

function planCompanionAddition(concert: Concert, name: string): RecordChange[] {
  const companions = uniqBy([...concert.companions, name], normalizeText);
  if (companions.length > MAX_COMPANION_COUNT) return [];
  return [planUserEdit('concerts', concert.id, {companions})];
}

async function planBulkEdit(
  database: Database,
  concerts: Concert[],
  edit: BulkEdit,
  nowMs: number,
): Promise<RecordChange[]> {
  switch (edit.kind) {
    case 'status':
      return concerts.flatMap(concert =>
        planStatusEdit(concert, edit.status, nowMs),
      );
    case 'festivalName':
    case 'tourName':
      return concerts.map(({id}) =>
        planUserEdit('concerts', id, {[edit.kind]: edit.name}),
      );
    case 'companion':
      return concerts.flatMap(concert =>
        planCompanionAddition(concert, edit.name),
      );
    case 'venue': {
      const resolveVenue = await loadVenueResolver(database, [edit.venue]);
      const {venue, changes} = resolveVenue(edit.venue);
      return [
        ...changes,
        ...concerts.map(concert => planVenueChange(concert, venue)),
      ];
    }
    case 'deletion':
      return concerts.map(({id}) => planDeletion('concerts', id, nowMs));
  }
}

export function applyBulkEdit(
  database: Database,
  concertIds: string[],
  edit: BulkEdit,
  nowMs: number,
): Promise<AppliedChange[]> {
  return writeUndoableChanges(database, nowMs, async () => {
    const records = await selectRecordsByIds(database, 'concerts', concertIds);
    const concerts = records.filter(({deletedAt}) => deletedAt === null);
    return planBulkEdit(database, concerts, edit, nowMs);
  });
}
