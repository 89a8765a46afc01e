import {pickBy} from 'es-toolkit';
import type {z} from 'zod';
import {
  hasKnownDay,
  isConcertDateInRange,
  parsePartialDate,
} from '@stublight/domain/concerts/concertSchedule';
import {MAX_LINEUP_SIZE} from '@stublight/domain/limits';
import {isCurrencyCode} from '@stublight/domain/money/currencies';
import {parseMinorUnits} from '@stublight/domain/money/minorUnits';
import {recordSchemas} from '@stublight/domain/records/recordSchemas';
import {findSetlistProblem} from '@stublight/domain/setlists/findSetlistProblem';
import {parseSetlistText} from '@stublight/domain/setlists/parseSetlistText';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import type messages from '../../i18n/en/concertForm.json';
import {
  appendCompanions,
  getFormStatus,
  hasStartTime,
  type ConcertFormValues,
} from './concertFormValues';
import {appendArtists} from './lineupEdits';

export type FormErrorCode = keyof typeof messages.errors;
type FormErrorCodes = Partial<Record<keyof ConcertFormValues, FormErrorCode>>;

const concertFields = recordSchemas.concerts.shape;

function isInvalid(schema: z.ZodType, value: unknown): boolean {
  return !schema.safeParse(value).success;
}

function validateLineup({
  lineup,
  artistText,
}: ConcertFormValues): FormErrorCode | undefined {
  const entries = appendArtists(lineup, [{name: artistText.trim()}]);
  if (entries.length === 0) return 'missingArtist';
  if (entries.length > MAX_LINEUP_SIZE) return 'tooManyArtists';
  return entries.some(({artist}) =>
    isInvalid(recordSchemas.artists.shape.name, artist.name),
  )
    ? 'lineTooLong'
    : undefined;
}

function validateDate(
  values: ConcertFormValues,
  nowMs: number,
): FormErrorCode | undefined {
  if (values.date === '') return 'missingDate';
  const concertDate = parsePartialDate(values.date);
  if (!isConcertDateInRange(concertDate.localDate, getDeviceLocalDate(nowMs)))
    return 'dateOutOfRange';
  const isUpcoming =
    getFormStatus({...values, status: 'attended'}, nowMs) === 'upcoming';
  return isUpcoming && !hasKnownDay(concertDate)
    ? 'partialFutureDate'
    : undefined;
}

function validatePrice(
  {priceText, currency}: ConcertFormValues,
  storedCurrency?: string | null,
): FormErrorCode | undefined {
  if (priceText.trim() === '') return undefined;
  if (currency !== storedCurrency && !isCurrencyCode(currency.toUpperCase()))
    return 'invalidCurrency';
  return isInvalid(
    concertFields.priceMinorUnits.unwrap(),
    parseMinorUnits(priceText, currency),
  )
    ? 'invalidPrice'
    : undefined;
}

export function validateConcertForm(
  values: ConcertFormValues,
  nowMs: number,
  storedCurrency?: string | null,
): FormErrorCodes {
  const errorCodes: FormErrorCodes = {
    lineup: validateLineup(values),
    venue: values.venue.name.trim() === '' ? 'missingVenue' : undefined,
    date: validateDate(values, nowMs),
    endTime:
      hasStartTime(values) && values.endTime === values.startTime
        ? 'endEqualsStart'
        : undefined,
    priceText: validatePrice(values, storedCurrency),
    notes: isInvalid(concertFields.notes, values.notes)
      ? 'notesTooLong'
      : undefined,
    companions: isInvalid(
      concertFields.companions,
      appendCompanions(values.companions, values.companionText),
    )
      ? 'tooManyCompanions'
      : undefined,
    setlistText: findSetlistProblem(parseSetlistText(values.setlistText)),
  };
  return pickBy(errorCodes, code => code !== undefined);
}
