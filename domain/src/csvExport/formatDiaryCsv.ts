import {without} from 'es-toolkit';
import type {ConcertInput, LineupEntryInput} from '../concerts/concertInput';
import {formatDecimalAmount} from '../money/minorUnits';
import {formatCsv, type CsvValue} from './formatCsv';
import {formatNameList} from './nameList';

function formatArtists(
  {lineup}: ConcertInput,
  isListed: (entry: LineupEntryInput) => boolean,
): string {
  return formatNameList(
    lineup.filter(isListed).map(entry => entry.artist.name),
  );
}

const COLUMNS: Record<string, (concert: ConcertInput) => CsvValue | undefined> =
  {
    Date: concert => concert.date,
    Artist: concert =>
      formatArtists(concert, entry => entry.role === 'headliner'),
    Support: concert =>
      formatArtists(concert, entry => entry.role === 'support'),
    Venue: ({venue}) => venue.name,
    City: ({venue}) => venue.city,
    Region: ({venue}) => venue.region,
    Country: ({venue}) => venue.country,
    Status: concert => concert.status,
    Rating: concert => concert.rating || null,
    Favourite: concert => (concert.favourite ? 'yes' : null),
    Tour: concert => concert.tourName,
    Festival: concert => concert.festivalName,
    'Acts not seen': concert => formatArtists(concert, entry => !entry.wasSeen),
    'Start time': concert => concert.startTime,
    'End time': concert => concert.endTime,
    Seat: concert => concert.seat,
    Price: ({priceMinorUnits, currency}) =>
      priceMinorUnits === null || currency === null
        ? null
        : formatDecimalAmount(priceMinorUnits, currency),
    Currency: concert => concert.currency,
    Companions: concert => formatNameList(concert.companions),
    Notes: concert => concert.notes,
    Latitude: ({venue}) => venue.lat,
    Longitude: ({venue}) => venue.lng,
    'Location precision': ({venue}) =>
      venue.locationPrecision === 'none' ? null : venue.locationPrecision,
    Timezone: ({venue}) => venue.timezone,
    'Doors time': concert => concert.doorsTime,
  };

/** The headers that the export of every release has. */
export const DIARY_CSV_HEADERS = without(Object.keys(COLUMNS), 'Doors time');

export function formatDiaryCsv(concerts: ConcertInput[]): string {
  const valueGetters = Object.values(COLUMNS);
  return formatCsv([
    Object.keys(COLUMNS),
    ...concerts.map(concert =>
      valueGetters.map(getValue => getValue(concert) ?? null),
    ),
  ]);
}
