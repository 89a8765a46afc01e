import {compact, omitBy} from 'es-toolkit';
import {z} from 'zod';
import {
  extractionSchema,
  type Extraction,
} from '@stublight/domain/assistant/extractionSchemas';
import {buildLineup} from '@stublight/domain/concerts/concertInput';
import {
  isConcertDateInRange,
  parsePartialDate,
} from '@stublight/domain/concerts/concertSchedule';
import {
  MAX_COMPANION_COUNT,
  MAX_LINEUP_SIZE,
  MAX_NAME_LENGTH,
} from '@stublight/domain/limits';
import {isCurrencyCode} from '@stublight/domain/money/currencies';
import {toMinorUnits} from '@stublight/domain/money/minorUnits';
import {removeUnstorableCharacters} from '@stublight/domain/text/storableText';
import type {Queryable} from '../../database/createPool';
import type {CatalogContext} from '../../music/catalogContext';
import type {
  AssistantProvider,
  ConcertFacts,
  ExtractionContext,
} from '../AssistantProvider';
import {resolveArtists} from './resolveArtists';
import {resolveVenue} from './resolveVenue';

export interface DraftContext extends ExtractionContext {
  provider: AssistantProvider;
  timezone: string;
  /** `buildExtraction` for this user. */
  resolveFacts(facts: ConcertFacts): Promise<Extraction>;
}

type Values = Extraction['values'];

const valuesSchema = extractionSchema.shape.values;

/** Returns an empty string for text that cannot be a name. */
function toName(text: string | null): string {
  const name = removeUnstorableCharacters(text ?? '').trim();
  return name.length <= MAX_NAME_LENGTH ? name : '';
}

function toNames(texts: string[], maxCount: number): string[] {
  return compact(texts.map(toName)).slice(0, maxCount);
}

function keepIfValid(values: Values): Values {
  return valuesSchema.safeParse(values).data ?? {};
}

function toTime(text: string | null): string | undefined {
  return z.iso.time({precision: -1}).safeParse(text).data;
}

function toSchedule({date, startTime}: ConcertFacts, today: string): Values {
  const time = toTime(startTime);
  if (date === null) return {startTime: time};
  const {localDate, datePrecision} = parsePartialDate(date);
  if (
    !z.iso.date().safeParse(localDate).success ||
    !isConcertDateInRange(localDate, today)
  )
    return {startTime: time};
  return {date, startTime: datePrecision === 'day' ? time : undefined};
}

function toPrice({price}: ConcertFacts): Values {
  if (price === null || !isCurrencyCode(price.currency)) return {};
  const {amount, currency} = price;
  return keepIfValid({
    priceMinorUnits: toMinorUnits(amount, currency),
    currency,
  });
}

function isBlank(value: unknown): boolean {
  return (
    value === undefined ||
    value === '' ||
    (Array.isArray(value) && value.length === 0)
  );
}

/** Resolves the names in a provider's facts, and drops each value that the concert form could not hold. */
export async function buildExtraction(
  database: Queryable,
  facts: ConcertFacts,
  context: ExtractionContext,
  catalog?: CatalogContext,
): Promise<Extraction> {
  const {unconfirmedNames = []} = facts;
  const statedPlace = {
    name: toName(facts.venue),
    city: toName(facts.city),
    area: toName(facts.area),
    isUnconfirmed: unconfirmedNames.includes(facts.venue ?? ''),
  };
  const [artists, venue] = await Promise.all([
    resolveArtists(toNames(facts.artists, MAX_LINEUP_SIZE), catalog),
    resolveVenue(database, statedPlace, context),
  ]);
  const allValues: Values = {
    ...toSchedule(facts, context.today),
    ...toPrice(facts),
    ...keepIfValid({rating: facts.rating ?? undefined}),
    doorsTime: toTime(facts.doorsTime),
    lineup: buildLineup(artists),
    venue: venue?.value,
    status: facts.status ?? undefined,
    ...keepIfValid({notes: facts.notes?.trim()}),
    tourName: toName(facts.tourName),
    festivalName: toName(facts.festivalName),
    seat: toName(facts.seat),
    companions: toNames(facts.companions, MAX_COMPANION_COUNT),
  };
  const values = omitBy(allValues, isBlank);
  // A lone artist is all that the user asked for, and a venue of the dataset is a sign of a concert.
  const hasUnconfirmedArtist =
    ('venue' in values || 'date' in values) &&
    !venue?.value.placeId &&
    artists.some(
      ({name, catalogId}) => !catalogId && unconfirmedNames.includes(name),
    );
  const uncertainFields = new Set(facts.uncertainFields);
  if (hasUnconfirmedArtist) uncertainFields.add('lineup');
  if (venue?.isUncertain) uncertainFields.add('venue');
  return {
    values,
    uncertainFields: [...uncertainFields].filter(field => field in values),
  };
}

/** A lone uncertain artist is only the first words of some other text. */
export function describesConcert({
  values,
  uncertainFields,
}: Extraction): boolean {
  const hasCertainLineup =
    values.lineup !== undefined && !uncertainFields.includes('lineup');
  return (
    hasCertainLineup || values.venue !== undefined || values.date !== undefined
  );
}
