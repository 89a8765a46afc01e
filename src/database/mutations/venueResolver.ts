import type {Database} from '@nozbe/watermelondb';
import {
  compact,
  groupBy,
  memoize,
  omit,
  pick,
  pickBy,
  uniqBy,
} from 'es-toolkit';
import {areDifferentRegions} from '@stublight/domain/concerts/areDifferentRegions';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {deriveVenueId} from '@stublight/domain/concerts/nameIds';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import {areDifferentCountries} from '@stublight/domain/places/countryNames';
import type {LocatedFields} from '@stublight/domain/places/locateTasks';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {VENUE_SUMMARY_COLUMNS} from '../queries/summaryColumns';
import {loadNameIndex} from './nameIndex';
import {
  planAutomaticEdit,
  planCreation,
  type RecordChange,
} from './recordChanges';

/** Returns the canonical venue, with the changes that create or complete its record. */
export type VenueResolver = (input: VenueInput) => {
  venue: VenueSummary;
  changes: RecordChange[];
};

type VenueFields = Omit<VenueSummary, 'id'>;

function toVenueFields(input: VenueInput): VenueFields {
  return {
    name: input.name.trim(),
    city: input.city?.trim() ?? '',
    region: input.region?.trim() ?? '',
    country: input.country?.trim() ?? '',
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    locationPrecision: input.locationPrecision ?? 'none',
    timezone: input.timezone ?? null,
    placeId: input.placeId ?? null,
  };
}

function countCities(venues: {city?: string}[]): number {
  return new Set(compact(venues.map(({city = ''}) => normalizeText(city))))
    .size;
}

/** Returns a function that tells whether `inputs` have a name in at most one city. */
function createSoleCityCheck(inputs: VenueInput[]): (name: string) => boolean {
  const distinctInputs = uniqBy(inputs, ({name, city}) => `${name}\n${city}`);
  // The prefix keeps a name such as "constructor" clear of Object.prototype.
  const getKey = (name: string): string => `key:${toNameKey(name)}`;
  const inputsByName = groupBy(distinctInputs, input => getKey(input.name));
  return memoize(
    (name: string) => countCities(inputsByName[getKey(name)] ?? []) <= 1,
  );
}

/** `nameMatches` has the closest spelling first. */
function findSameCityVenue(
  nameMatches: VenueSummary[],
  fields: VenueFields,
): VenueSummary | undefined {
  const {city, placeId} = fields;
  const sameCityVenues = nameMatches.filter(
    venue =>
      normalizeText(venue.city) === normalizeText(city) &&
      !areDifferentRegions(venue, fields),
  );
  if (placeId === null) return sameCityVenues[0];
  return (
    nameMatches.find(venue => venue.placeId === placeId) ??
    sameCityVenues.find(venue => venue.placeId === null)
  );
}

/** A blank city, on either side, stands for the only city that the name is in. */
function findBlankCityMatch(
  nameMatches: VenueSummary[],
  fields: VenueFields,
): VenueSummary | undefined {
  if (countCities([...nameMatches, fields]) > 1) return undefined;
  return nameMatches.find(
    venue =>
      (fields.city === '' ||
        (venue.city === '' && venue.locationPrecision === 'none')) &&
      !areDifferentRegions(venue, fields),
  );
}

/** Returns what `fields` can add to an unlocated `venue`. */
function pickMissingFields(
  venue: VenueSummary,
  fields: VenueFields,
): LocatedFields {
  if (venue.locationPrecision !== 'none') return {};
  if (fields.locationPrecision !== 'none')
    return {
      ...omit(fields, ['name']),
      city: venue.city || fields.city,
      canonicalCity: fields.city,
    };
  return pickBy(
    pick(fields, ['city', 'region', 'country']),
    (value, field) => value !== '' && venue[field] === '',
  );
}

/** Tells apart the ids of venues with one name and city. */
function getIdDiscriminator(
  nameMatches: VenueSummary[],
  fields: VenueFields,
): string {
  const city = normalizeText(fields.city);
  const hasNameCollision = nameMatches.some(
    venue => normalizeText(venue.city) === city,
  );
  if (!hasNameCollision) return '';
  return fields.placeId ?? normalizeText(fields.region || fields.country);
}

/** Loads a resolver for `inputs`. Call it inside `writeChanges`, and commit every change that it returns. */
export async function loadVenueResolver(
  database: Database,
  inputs: VenueInput[],
): Promise<VenueResolver> {
  const index = await loadNameIndex<VenueSummary>(
    database,
    'venues',
    VENUE_SUMMARY_COLUMNS,
    inputs,
  );

  const isInOneCity = createSoleCityCheck(inputs);

  function findVenueId(fields: VenueFields): string | undefined {
    const nameMatches = index
      .getRecordsByName(fields.name)
      .filter(venue => !areDifferentCountries(venue.country, fields.country));
    if (nameMatches.length === 0) return undefined;
    const sameCityVenue = findSameCityVenue(nameMatches, fields);
    if (sameCityVenue || !isInOneCity(fields.name)) return sameCityVenue?.id;
    return findBlankCityMatch(nameMatches, fields)?.id;
  }

  return input => {
    const fields = toVenueFields(input);
    const existingId = input.id ?? findVenueId(fields);
    const venue =
      existingId === undefined
        ? undefined
        : index.getCanonicalRecord(existingId);
    if (venue) {
      const missingFields = input.id ? {} : pickMissingFields(venue, fields);
      if (Object.keys(missingFields).length === 0) return {venue, changes: []};
      Object.assign(venue, missingFields);
      return {
        venue,
        changes: [planAutomaticEdit('venues', venue.id, missingFields)],
      };
    }

    const discriminator = getIdDiscriminator(
      index.getRecordsByName(fields.name),
      fields,
    );
    const newVenue = {
      id: index.deriveUnusedId(deriveVenueId(fields, discriminator)),
      ...fields,
    };
    index.addRecord(newVenue);
    return {
      venue: newVenue,
      changes: [
        planCreation('venues', newVenue.id, {mergedIntoId: null, ...fields}),
      ],
    };
  };
}
