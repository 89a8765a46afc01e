import type {Database} from '@nozbe/watermelondb';
import {groupBy} from 'es-toolkit';
import {combineNotes} from '@stublight/domain/concerts/combineNotes';
import type {LineupEntryInput} from '@stublight/domain/concerts/concertInput';
import {PLACEHOLDER_ARTIST_NAME} from '@stublight/domain/concerts/placeholderArtist';
import type {
  LineupEntry,
  ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import type {Billing} from '@stublight/domain/csvImport/names/parseBilling';
import {MAX_NOTES_LENGTH} from '@stublight/domain/limits';
import {
  planLineupUpdates,
  type LineupUpdate,
} from '../../../database/mutations/lineupChanges';
import {
  planUserEdit,
  type RecordChange,
} from '../../../database/mutations/recordChanges';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {selectChildRecords} from '../queries/duplicateQueries';

type Titles = Pick<ResolvedConcert, 'festivalName' | 'tourName' | 'notes'>;

/** A remark, and a title that the concert has no room for, go into the notes. */
function addTitles(titles: Titles, billing: Billing): Titles {
  const festivalName = titles.festivalName ?? (billing.festivalName || null);
  const tourName = titles.tourName ?? (billing.tourName || null);
  const notes = [billing.festivalName, billing.tourName, ...billing.remarks]
    .filter(text => text !== '' && text !== festivalName && text !== tourName)
    .reduce(combineNotes, titles.notes);
  return {festivalName, tourName, notes: notes.slice(0, MAX_NOTES_LENGTH)};
}

/** The first new artist takes the songs. */
function replaceEntry(
  entry: LineupEntry,
  {artists}: Billing,
  isEntryNeeded: boolean,
): LineupEntryInput[] {
  const replacements =
    artists.length === 0 && isEntryNeeded
      ? [{name: PLACEHOLDER_ARTIST_NAME, role: null}]
      : artists;
  return replacements.map(({name, role}, index) => ({
    artist: {name},
    role:
      role ?? (index === 0 || artists.length === 2 ? entry.role : 'support'),
    wasSeen: entry.wasSeen,
    replacedArtist: index === 0 ? entry.artist : undefined,
  }));
}

function ensureHeadliner(lineup: LineupEntryInput[]): LineupEntryInput[] {
  if (lineup.some(entry => entry.role === 'headliner')) return lineup;
  return lineup.map((entry, index) =>
    index === 0 ? {...entry, role: 'headliner'} : entry,
  );
}

/** Replaces each artist, in all of their concerts, with what their name says. */
export async function planArtistReplacements(
  database: Database,
  billingsByArtistId: Map<string, Billing>,
  nowMs: number,
): Promise<RecordChange[]> {
  const filter = {artistIds: [...billingsByArtistId.keys()]};
  const concerts = await selectConcerts(database, {filter}, nowMs);
  const songs = await selectChildRecords(
    database,
    'setlist_items',
    concerts.map(concert => concert.id),
  );

  const songsByConcertId = groupBy(songs, song => song.concertId);
  const changes: RecordChange[] = [];
  const lineupUpdates: LineupUpdate[] = [];
  for (const {id, lineup, festivalName, tourName, notes} of concerts) {
    const billings = lineup.flatMap(
      ({artist}) => billingsByArtistId.get(artist.id) ?? [],
    );
    const newLineup = lineup.flatMap(entry => {
      const billing = billingsByArtistId.get(entry.artist.id);
      if (billing === undefined) return entry;
      const hasSongs = (songsByConcertId[id] ?? []).some(
        song => song.artistId === entry.artist.id,
      );
      return replaceEntry(
        entry,
        billing,
        hasSongs || billings.length === lineup.length,
      );
    });
    changes.push(
      planUserEdit(
        'concerts',
        id,
        billings.reduce(addTitles, {festivalName, tourName, notes}),
      ),
    );
    lineupUpdates.push({
      concertId: id,
      initialLineup: lineup,
      lineup: ensureHeadliner(newLineup),
    });
  }
  return [
    ...changes,
    ...(await planLineupUpdates(database, lineupUpdates, nowMs)),
  ];
}
