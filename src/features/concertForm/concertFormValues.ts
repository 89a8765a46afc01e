import {compact, pick, uniqBy} from 'es-toolkit';
import {
  CONCERT_INPUT_DEFAULTS,
  type ArtistInput,
  type ConcertInput,
  type LineupEntryInput,
} from '@stublight/domain/concerts/concertInput';
import {buildConcertSchedule} from '@stublight/domain/concerts/concertSchedule';
import {getConcertStatus} from '@stublight/domain/concerts/concertStatus';
import {
  formatDecimalAmount,
  parseMinorUnits,
} from '@stublight/domain/money/minorUnits';
import type {ConcertStatus} from '@stublight/domain/records/recordTypes';
import {
  normalizeName,
  normalizeText,
} from '@stublight/domain/text/normalizeText';
import {getDeviceTimezone} from '@stublight/domain/time/timezones';

const UNCONVERTED_FIELDS = [
  'date',
  'doorsTime',
  'startTime',
  'endTime',
  'venue',
  'status',
  'rating',
  'favourite',
  'notes',
] as const;

/** A `ConcertInput` while it is being typed: `date` can be empty, and optional values are text. */
export interface ConcertFormValues extends Pick<
  ConcertInput,
  (typeof UNCONVERTED_FIELDS)[number] | 'lineup' | 'companions'
> {
  /** Typed but not yet added to `lineup`. Saving adds it. */
  artistText: string;
  /** Typed but not yet added to `companions`. Saving adds it. */
  companionText: string;
  tourName: string;
  festivalName: string;
  seat: string;
  priceText: string;
  currency: string;
  setlistText: string;
}

export function toFormValues(
  partialInput: Partial<ConcertInput>,
  defaultCurrency: string,
): ConcertFormValues {
  const {lineup = [], venue = {name: ''}, date = ''} = partialInput;
  const input: ConcertInput = {
    ...CONCERT_INPUT_DEFAULTS,
    ...partialInput,
    lineup,
    venue,
    date,
  };
  const currency = input.currency ?? defaultCurrency;
  return {
    ...pick(input, [...UNCONVERTED_FIELDS, 'lineup', 'companions']),
    artistText: '',
    companionText: '',
    tourName: input.tourName ?? '',
    festivalName: input.festivalName ?? '',
    seat: input.seat ?? '',
    priceText:
      input.priceMinorUnits === null
        ? ''
        : formatDecimalAmount(input.priceMinorUnits, currency),
    currency,
    setlistText: '',
  };
}

function isSameArtist(first: ArtistInput, second: ArtistInput): boolean {
  const haveDifferentCatalogIds = Boolean(
    first.catalogId && second.catalogId && first.catalogId !== second.catalogId,
  );
  return (
    normalizeName(first.name) === normalizeName(second.name) &&
    !haveDifferentCatalogIds
  );
}

/** Appends the artists that are new to `lineup`. The first headlines if `lineup` has no headliner. */
export function appendArtists(
  lineup: LineupEntryInput[],
  artists: ArtistInput[],
): LineupEntryInput[] {
  const entries = [...lineup];
  for (const artist of artists) {
    if (
      artist.name === '' ||
      entries.some(entry => isSameArtist(entry.artist, artist))
    )
      continue;
    entries.push({
      artist,
      role: entries.some(entry => entry.role === 'headliner')
        ? 'support'
        : 'headliner',
      wasSeen: true,
    });
  }
  return entries;
}

/** `text` holds names separated by commas. */
export function appendCompanions(companions: string[], text: string): string[] {
  return uniqBy(
    [...companions, ...compact(text.split(',').map(name => name.trim()))],
    normalizeText,
  );
}

export function toSubmittedInput(values: ConcertFormValues): ConcertInput {
  const currency = values.currency.toUpperCase();
  const priceMinorUnits =
    values.priceText.trim() === ''
      ? null
      : parseMinorUnits(values.priceText, currency);
  return {
    ...pick(values, UNCONVERTED_FIELDS),
    lineup: appendArtists(values.lineup, [{name: values.artistText.trim()}]),
    companions: appendCompanions(values.companions, values.companionText),
    tourName: values.tourName.trim() || null,
    festivalName: values.festivalName.trim() || null,
    seat: values.seat.trim() || null,
    priceMinorUnits,
    currency: priceMinorUnits === null ? null : currency,
  };
}

/** Returns the status that a concert with these values would show. */
export function getFormStatus(
  {
    date,
    startTime,
    venue,
    status,
  }: Pick<ConcertFormValues, 'date' | 'startTime' | 'venue' | 'status'>,
  nowMs: number,
): ConcertStatus {
  if (date === '') return status;
  const {startAt} = buildConcertSchedule(
    {date, startTime, endTime: null},
    venue.timezone ?? getDeviceTimezone(),
  );
  return getConcertStatus({status, startAt}, nowMs);
}
