/** What a column can hold, in the order that the mapping step lists. */
export const IMPORT_FIELDS = [
  'date',
  'artist',
  'venue',
  'support',
  'headliner',
  'unseen',
  'role',
  'supportFlag',
  'city',
  'region',
  'country',
  'location',
  'venueWithLocation',
  'rating',
  'notes',
  'status',
  'favourite',
  'tour',
  'festival',
  'festivalFlag',
  'eventName',
  'companions',
  'price',
  'currency',
  'seat',
  'doorsTime',
  'startTime',
  'endTime',
  'year',
  'month',
  'day',
  'coordinates',
  'latitude',
  'longitude',
  'locationPrecision',
  'timezone',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const REQUIRED_FIELDS = ['artist', 'venue', 'date'] as const;
export type RequiredField = (typeof REQUIRED_FIELDS)[number];

export const ARTIST_FIELDS: ImportField[] = [
  'artist',
  'headliner',
  'support',
  'unseen',
];

/** A file needs a column for one field of each list. */
export const REQUIRED_FIELD_SOURCES: Record<RequiredField, ImportField[]> = {
  artist: ARTIST_FIELDS,
  venue: ['venue', 'venueWithLocation'],
  date: ['date', 'year'],
};

/** The fields that several columns can fill together. */
export const REPEATABLE_FIELDS: ImportField[] = [
  ...ARTIST_FIELDS,
  'companions',
  'notes',
  'seat',
];
