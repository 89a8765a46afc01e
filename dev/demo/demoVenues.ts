import type {VenueInput} from '@stublight/domain/concerts/concertInput';

type CityLocation = Omit<VenueInput, 'name'>;

// City coordinates are from GeoNames.
const UNITED_KINGDOM = {country: 'United Kingdom', timezone: 'Europe/London'};
const LEEDS = {
  ...UNITED_KINGDOM,
  city: 'Leeds',
  region: 'England',
  lat: 53.79648,
  lng: -1.54785,
};
const MANCHESTER = {
  ...UNITED_KINGDOM,
  city: 'Manchester',
  region: 'England',
  lat: 53.48095,
  lng: -2.23743,
};
const LONDON = {
  ...UNITED_KINGDOM,
  city: 'London',
  region: 'England',
  lat: 51.50853,
  lng: -0.12574,
};
const SHEFFIELD = {
  ...UNITED_KINGDOM,
  city: 'Sheffield',
  region: 'England',
  lat: 53.38297,
  lng: -1.4659,
};
const GLASGOW = {
  ...UNITED_KINGDOM,
  city: 'Glasgow',
  region: 'Scotland',
  lat: 55.86515,
  lng: -4.25763,
};
const DUBLIN = {
  city: 'Dublin',
  region: 'Leinster',
  country: 'Ireland',
  timezone: 'Europe/Dublin',
  lat: 53.33306,
  lng: -6.24889,
};
const AMSTERDAM = {
  city: 'Amsterdam',
  region: 'North Holland',
  country: 'Netherlands',
  timezone: 'Europe/Amsterdam',
  lat: 52.37403,
  lng: 4.88969,
};
const PARIS = {
  city: 'Paris',
  region: 'Île-de-France',
  country: 'France',
  timezone: 'Europe/Paris',
  lat: 48.85341,
  lng: 2.3488,
};

function buildVenues(location: CityLocation, names: string[]): VenueInput[] {
  return names.map(name => ({...location, name, locationPrecision: 'city'}));
}

/** In descending order of how often the demo user goes. */
export const DEMO_VENUES = [
  ...buildVenues(LEEDS, [
    'Brudenell Social Club',
    'O2 Academy Leeds',
    'Belgrave Music Hall',
    'First Direct Arena',
    'The Wardrobe',
  ]),
  ...buildVenues(MANCHESTER, [
    'Albert Hall',
    'O2 Apollo Manchester',
    'Gorilla',
  ]),
  ...buildVenues(LONDON, [
    'O2 Academy Brixton',
    'Roundhouse',
    'Alexandra Palace',
    'KOKO',
  ]),
  ...buildVenues(GLASGOW, ['Barrowland Ballroom', 'SWG3']),
  ...buildVenues(SHEFFIELD, ['Sheffield City Hall']),
  ...buildVenues(AMSTERDAM, ['Paradiso', 'Melkweg']),
  ...buildVenues(DUBLIN, ['Vicar Street']),
  ...buildVenues(PARIS, ['La Cigale']),
];

export const VICTORIA_PARK: VenueInput = {
  ...LONDON,
  name: 'Victoria Park',
  locationPrecision: 'city',
};
export const BRAMHAM_PARK: VenueInput = {
  ...LEEDS,
  name: 'Bramham Park',
  locationPrecision: 'city',
};
export const GLANUSK_PARK: VenueInput = {
  ...UNITED_KINGDOM,
  name: 'Glanusk Park',
  city: 'Crickhowell',
  region: 'Wales',
  lat: 51.86,
  lng: -3.138,
  locationPrecision: 'city',
};
