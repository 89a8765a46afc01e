import {uniq} from 'es-toolkit';
import {uncertainFieldSchema} from '@stublight/domain/assistant/extractionSchemas';
import type {ConcertFacts} from '../../AssistantProvider';
import {ARTIST_ROLES, type Mention, type MentionRole} from './mentions';

export interface Reading<Value> {
  value: Value;
  isUncertain: boolean;
}

/** The facts that are not names. The form cannot highlight `doorsTime` or `rating`. */
export interface ConcertDetails {
  date?: Reading<string>;
  startTime?: Reading<string>;
  price?: Reading<ConcertFacts['price']>;
  seat?: Reading<string>;
  doorsTime?: string;
  rating?: number;
}

/** Takes the first mention of each single-valued role. A festival serves as the venue if no other is named. */
export function buildConcertFacts(
  mentions: Mention[],
  {date, startTime, price, seat, doorsTime, rating}: ConcertDetails,
): ConcertFacts {
  const filterByRole = (role: MentionRole): Mention[] =>
    mentions.filter(mention => mention.role === role);
  const lineup = ARTIST_ROLES.flatMap(filterByRole);
  const [festival] = filterByRole('festival');
  const [venue = festival] = filterByRole('venue');
  const cities = filterByRole('city');
  const city = cities.find(({isUncertain}) => !isUncertain) ?? cities[0];
  const [tour] = filterByRole('tour');

  const sourcesByField = {
    lineup,
    venue: [venue, city],
    date: [date],
    startTime: [startTime],
    tourName: [tour],
    festivalName: [festival],
    priceMinorUnits: [price],
    seat: [seat],
  };
  return {
    artists: lineup.map(({name}) => name),
    venue: venue?.name ?? null,
    city: city?.name ?? null,
    area: filterByRole('area')[0]?.name ?? null,
    date: date?.value ?? null,
    startTime: startTime?.value ?? null,
    doorsTime: doorsTime ?? null,
    tourName: tour?.name ?? null,
    festivalName: festival?.name ?? null,
    price: price?.value ?? null,
    seat: seat?.value ?? null,
    rating: rating ?? null,
    companions: uniq(filterByRole('companion').map(({name}) => name)),
    uncertainFields: uncertainFieldSchema.options.filter(field =>
      sourcesByField[field].some(source => source?.isUncertain),
    ),
  };
}
