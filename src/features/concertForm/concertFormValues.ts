import {compact, pick, uniqBy} from 'es-toolkit';
import {
  CONCERT_INPUT_DEFAULTS,
  type ConcertInput,
} from '@stublight/domain/concerts/concertInput';
import {
  buildConcertSchedule,
  isFullDate,
} from '@stublight/domain/concerts/concertSchedule';
import {getConcertStatus} from '@stublight/domain/concerts/concertStatus';
import {
  formatDecimalAmount,
  parseMinorUnits,
} from '@stublight/domain/money/minorUnits';
import type {ConcertStatus} from '@stublight/domain/records/recordTypes';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {getDeviceTimezone} from '@stublight/domain/time/timezones';
import {appendArtists} from './lineupEdits';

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

/** A date without a day has no times, whatever was chosen before. */
export function hasStartTime({
  date,
  startTime,
}: Pick<ConcertFormValues, 'date' | 'startTime'>): boolean {
  return startTime !== null && (date === '' || isFullDate(date));
}

/** Returns the status that a concert with these values would show. */
export function getFormStatus(
  {
    date,
    startTime,
    venue,
    status,
  }: Pick<ConcertFormValues, 'date' | 'startTime' | 'status'> & {
    venue: Pick<ConcertFormValues['venue'], 'timezone'>;
  },
  nowMs: number,
): ConcertStatus {
  if (date === '') return status;
  const {startAt} = buildConcertSchedule(
    {date, startTime, endTime: null},
    venue.timezone ?? getDeviceTimezone(),
  );
  return getConcertStatus({status, startAt}, nowMs);
}
