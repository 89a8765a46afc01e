import type {Database} from '@nozbe/watermelondb';
import {omit} from 'es-toolkit';
import {areDifferentRegions} from '@stublight/domain/concerts/areDifferentRegions';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {deriveVenueId} from '@stublight/domain/concerts/nameIds';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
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

function findMatchingVenue(
  nameMatches: VenueSummary[],
  fields: VenueFields,
): VenueSummary | undefined {
  const {city, placeId} = fields;
  if (city === '' && nameMatches.length === 1) return nameMatches[0];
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
    const nameMatches = index.getRecordsByName(fields.name);
    const existingId = input.id ?? findMatchingVenue(nameMatches, fields)?.id;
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
    const hasNameCollision = nameMatches.some(
      nameMatch => normalizeText(nameMatch.city) === city,
    );
    const newVenue = {
      ...fields,
      id: index.deriveUnusedId(
        deriveVenueId(
          fields,
          hasNameCollision
            ? (fields.placeId ?? normalizeText(fields.region))
            : '',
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
