import {pick} from 'es-toolkit';
import type {
  Artist,
  Concert,
  LineupRole,
  RecordFields,
  Venue,
} from '../records/recordTypes';
import {toScheduleInput, type ScheduleInput} from './concertSchedule';
import type {ResolvedConcert} from './resolvedConcert';

/** Names an artist. Without `id`, it resolves by name to an existing or a new record. */
export type ArtistInput = Pick<Artist, 'name'> &
  Partial<Pick<Artist, 'id' | 'catalogId' | 'imageUrl'>>;

/** Names a venue. Without `id`, it resolves by name and city to an existing or a new record. */
export type VenueInput = Pick<Venue, 'name'> &
  Partial<
    Pick<Venue, 'id'> &
      Omit<RecordFields<'venues'>, 'mergedIntoId' | 'formerNames'>
  >;

export interface LineupEntryInput {
  artist: ArtistInput;
  role: LineupRole;
  wasSeen: boolean;
  /** The artist whose name the user corrected to `artist`. Their songs stay with the entry. */
  replacedArtist?: ArtistInput;
}

/** The fields that pass between a `ConcertInput` and a record without conversion. */
export const CONCERT_DETAIL_FIELDS = [
  'doorsTime',
  'status',
  'rating',
  'favourite',
  'tourName',
  'festivalName',
  'notes',
  'seat',
  'priceMinorUnits',
  'currency',
  'companions',
] as const;

/** A concert as the form, the importer and the extractor describe it. */
export interface ConcertInput
  extends ScheduleInput, Pick<Concert, (typeof CONCERT_DETAIL_FIELDS)[number]> {
  lineup: LineupEntryInput[];
  venue: VenueInput;
}

export const CONCERT_INPUT_DEFAULTS: Omit<
  ConcertInput,
  'lineup' | 'venue' | 'date'
> = {
  doorsTime: null,
  startTime: null,
  endTime: null,
  status: 'attended',
  rating: 0,
  favourite: false,
  tourName: null,
  festivalName: null,
  notes: '',
  seat: null,
  priceMinorUnits: null,
  currency: null,
  companions: [],
};

/** Makes the first artist the headliner and the others support. */
export function buildLineup(artists: ArtistInput[]): LineupEntryInput[] {
  return artists.map((artist, index) => ({
    artist,
    role: index === 0 ? 'headliner' : 'support',
    wasSeen: true,
  }));
}

export function toConcertInput(concert: ResolvedConcert): ConcertInput {
  return {
    ...pick(concert, CONCERT_DETAIL_FIELDS),
    ...toScheduleInput(concert),
    rating: concert.storedRating,
    lineup: concert.lineup,
    venue: concert.venue,
  };
}
