import type {Database} from '@nozbe/watermelondb';
import {omit} from 'es-toolkit';
import {areDifferentRegions} from '@stublight/domain/concerts/areDifferentRegions';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import {deriveVenueId} from '@stublight/domain/records/nameIds';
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

function findNamesake(
  namesakes: VenueSummary[],
  fields: VenueFields,
): VenueSummary | undefined {
  const {city, placeId} = fields;
  if (city === '' && namesakes.length === 1) return namesakes[0];
  const sameCityVenues = namesakes.filter(
    venue =>
      normalizeText(venue.city) === normalizeText(city) &&
      !areDifferentRegions(venue, fields),
  );
  if (placeId === null) return sameCityVenues[0];
  return (
    namesakes.find(venue => venue.placeId === placeId) ??
    sameCityVenues.find(venue => venue.placeId === null)
  );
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

  return input => {
    const fields = toVenueFields(input);
    const namesakes = index.getNamesakes(fields.name);
    const existingId = input.id ?? findNamesake(namesakes, fields)?.id;
    const venue =
      existingId === undefined
        ? undefined
        : index.getCanonicalRecord(existingId);
    if (venue) {
      if (
        venue.locationPrecision !== 'none' ||
        fields.locationPrecision === 'none' ||
        input.id
      )
        return {venue, changes: []};
      const locationFields = omit(fields, ['name', 'city']);
      Object.assign(venue, locationFields);
      return {
        venue,
        changes: [planAutomaticEdit('venues', venue.id, locationFields)],
      };
    }

    const city = normalizeText(fields.city);
    const hasNamesake = namesakes.some(
      namesake => normalizeText(namesake.city) === city,
    );
    const newVenue = {
      ...fields,
      id: index.deriveUnusedId(
        deriveVenueId(
          fields,
          hasNamesake ? (fields.placeId ?? normalizeText(fields.region)) : '',
        ),
      ),
    };
    index.addRecord(newVenue);
    return {
      venue: newVenue,
      changes: [
        planCreation('venues', newVenue.id, {...fields, mergedIntoId: null}),
      ],
    };
  };
}
