import {createRandomId} from '@stublight/domain/records/recordIds';
import {
  buildCreationStamp,
  createStampedRecord,
} from '@stublight/domain/records/stampRecords';

const CREATED_AT = Date.parse('2025-01-01T12:00Z');

function buildRecord(defaults, overrides) {
  return {
    ...createStampedRecord(
      createRandomId(),
      defaults,
      buildCreationStamp(CREATED_AT),
    ),
    ...overrides,
  };
}

export function buildArtist(overrides = {}) {
  return buildRecord(
    {
      name: 'Wolf Alice',
      formerNames: [],
      catalogId: null,
      imageUrl: null,
      isDismissed: false,
      mergedIntoId: null,
    },
    overrides,
  );
}

export function buildVenue(overrides = {}) {
  return buildRecord(
    {
      name: 'Brudenell Social Club',
      formerNames: [],
      city: 'Leeds',
      region: '',
      country: 'United Kingdom',
      lat: null,
      lng: null,
      locationPrecision: 'none',
      timezone: null,
      placeId: null,
      mergedIntoId: null,
      canonicalCity: null,
    },
    overrides,
  );
}

export function buildConcert(overrides = {}) {
  return buildRecord(
    {
      venueId: createRandomId(),
      startAt: Date.parse('2024-11-23T19:30Z'),
      endAt: null,
      timezone: 'Europe/London',
      localDate: '2024-11-23',
      datePrecision: 'time',
      durationMinutes: 180,
      status: 'attended',
      rating: 0,
      favourite: false,
      tourName: null,
      festivalName: null,
      notes: '',
      seat: null,
      doorsTime: null,
      priceMinorUnits: null,
      currency: null,
      companions: [],
      coverAttachmentId: null,
      playlistId: null,
      importJobId: null,
      shareToken: null,
      notesVersions: null,
      companionToggles: null,
    },
    overrides,
  );
}

export function buildConcertArtist(overrides) {
  return buildRecord(
    {role: 'headliner', position: 0, wasSeen: true},
    overrides,
  );
}

export function buildAttachment(overrides) {
  return buildRecord(
    {
      kind: 'photo',
      fileName: 'photo.jpg',
      storageKey: createRandomId(),
      mime: 'image/jpeg',
      bytes: 1024,
      uploadState: 'pending',
    },
    overrides,
  );
}

/** Returns one concert with the venue, artist and lineup row that a push needs. */
export function buildConcertRecords(concertOverrides = {}) {
  const artist = buildArtist();
  const venue = buildVenue();
  const concert = buildConcert({venueId: venue.id, ...concertOverrides});
  return {
    artists: [artist],
    venues: [venue],
    concerts: [concert],
    concert_artists: [
      buildConcertArtist({concertId: concert.id, artistId: artist.id}),
    ],
  };
}

/** Concatenates several records-by-table objects. */
export function combineRecords(recordSets) {
  const combined = {};
  for (const [table, records] of recordSets.flatMap(Object.entries)) {
    (combined[table] ??= []).push(...records);
  }
  return combined;
}
