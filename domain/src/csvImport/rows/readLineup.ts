import {without} from 'es-toolkit';
import type {LineupEntryInput} from '../../concerts/concertInput';
import {removeFestivalEdition} from '../../concerts/festivalNames';
import {parseNameList} from '../../csvExport/nameList';
import {toNameKey} from '../../text/nameKey';
import {ARTIST_FIELDS} from '../mapping/importFields';
import {
  joinBillings,
  toPlainBilling,
  type Billing,
} from '../names/parseBilling';
import type {ColumnsByField, RowReader} from './RowReader';

export interface RowLineup extends Omit<Billing, 'artists'> {
  /** Headliners first. It can repeat an artist. */
  lineup: LineupEntryInput[];
  /** The artists that the row is about, without those that only a headliner column names. */
  artistNames: string[];
}

const SECONDARY_FIELDS = without(ARTIST_FIELDS, 'artist');

export function hasSecondaryArtistColumn(columns: ColumnsByField): boolean {
  return SECONDARY_FIELDS.some(field => field in columns);
}

/** Returns the artist of an event title such as "Nils Frahm at Funkhaus". */
function removeVenueSuffix(title: string, venueName: string): string {
  const index = title.lastIndexOf(' at ');
  const endsWithVenue =
    index > 0 &&
    venueName !== '' &&
    toNameKey(title.slice(index + ' at '.length)).startsWith(
      toNameKey(venueName),
    );
  return endsWithVenue ? title.slice(0, index) : title;
}

interface MainBillingSources {
  venueText: string;
  /** The text that the user typed in place of the artist cell. */
  fixedText: string | undefined;
  /** True if the artist cell holds a festival's name, whatever it reads like. */
  isFestivalCell: boolean;
}

function readMainBilling(
  reader: RowReader,
  {venueText, fixedText, isFestivalCell}: MainBillingSources,
): Billing {
  if (fixedText !== undefined) return toPlainBilling(parseNameList(fixedText));
  if (!isFestivalCell)
    return reader.getBilling('artist', cell =>
      removeVenueSuffix(cell, venueText),
    );
  return {
    ...toPlainBilling([]),
    festivalName: removeFestivalEdition(reader.getText('artist')),
  };
}

function toEntries(
  {artists}: Billing,
  headlinerCount: number,
): LineupEntryInput[] {
  return artists.map(({name, role}, index) => ({
    artist: {name},
    role: role ?? (index < headlinerCount ? 'headliner' : 'support'),
    wasSeen: true,
  }));
}

function markUnseen(
  entries: LineupEntryInput[],
  unseen: Billing,
): LineupEntryInput[] {
  if (unseen.artists.length === 0) return entries;
  const keys = new Set(unseen.artists.map(({name}) => toNameKey(name)));
  return entries.map(entry => ({
    ...entry,
    wasSeen: !keys.has(toNameKey(entry.artist.name)),
  }));
}

function sortHeadlinersFirst(entries: LineupEntryInput[]): LineupEntryInput[] {
  return entries
    .filter(entry => entry.role === 'headliner')
    .concat(entries.filter(entry => entry.role === 'support'));
}

function toRowLineup(
  {festivalName, tourName, remarks}: Billing,
  entries: LineupEntryInput[],
  ownEntries = entries,
): RowLineup {
  return {
    lineup: entries.length > 1 ? sortHeadlinersFirst(entries) : entries,
    artistNames: ownEntries.map(entry => entry.artist.name),
    festivalName,
    tourName,
    remarks,
  };
}

/**
 * A headliner column makes the artist column's names support acts. Otherwise all
 * of them are headliners beside a support column, and only the first without one.
 */
export function readLineup(
  reader: RowReader,
  sources: MainBillingSources,
  hasSecondaryColumn: boolean,
): RowLineup {
  const main = readMainBilling(reader, sources);
  if (!hasSecondaryColumn) return toRowLineup(main, toEntries(main, 1));

  const headliners = reader.getBilling('headliner');
  const support = reader.getBilling('support');
  const unseen = reader.getBilling('unseen');

  const mainHeadlinerCount = reader.hasColumn('support') ? Infinity : 1;
  const ownEntries = toEntries(
    main,
    headliners.artists.length > 0 ? 0 : mainHeadlinerCount,
  ).concat(toEntries(support, 0), toEntries(unseen, 0));
  const entries = toEntries(headliners, Infinity).concat(ownEntries);
  return toRowLineup(
    [main, headliners, support, unseen].reduce(joinBillings),
    markUnseen(entries, unseen),
    ownEntries.length > 0 ? ownEntries : entries,
  );
}
