import type {Database} from '@nozbe/watermelondb';
import type {ConcertInput} from '@stublight/domain/concerts/concertInput';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {loadConcertPlanner} from '../../src/database/mutations/createConcert';
import {planSetlistCreation} from '../../src/database/mutations/setlistChanges';
import {addWishlistItem} from '../../src/database/mutations/wishlistMutations';
import {writeChanges} from '../../src/database/mutations/writeChanges';
import {buildDemoConcerts} from './buildDemoConcerts';
import {DEMO_HEADLINERS} from './demoArtists';

const WISHLIST = [
  {name: 'Björk', note: 'Anywhere in Europe'},
  {name: 'Massive Attack', note: null},
  {name: 'Mitski', note: 'Seated, if there is a choice'},
  {name: 'LCD Soundsystem', note: null},
];

function buildSetlist(
  {lineup, date, status}: ConcertInput,
  today: string,
): SetlistSong[] {
  if (date > today || status !== 'attended') return [];
  const titles =
    DEMO_HEADLINERS.find(artist => artist.name === lineup[0]?.artist.name)
      ?.songs ?? [];
  const omittedIndex = Number(date.slice(-2)) % titles.length;
  return titles
    .map((title, index) => ({
      title,
      isEncore: index >= titles.length - 2,
      note: null,
    }))
    .filter((_, index) => index !== omittedIndex);
}

export async function writeDemoDiary(
  database: Database,
  nowMs: number,
): Promise<void> {
  const today = getDeviceLocalDate(nowMs);
  const inputs = buildDemoConcerts(today);
  await writeChanges(database, nowMs, async () => {
    const planConcert = await loadConcertPlanner(database, inputs, nowMs);
    return inputs.flatMap(input => {
      const {concertId, artistIds, changes} = planConcert(input);
      return [
        ...changes,
        ...planSetlistCreation(
          concertId,
          artistIds[0],
          buildSetlist(input, today),
        ),
      ];
    });
  });
  for (const {name, note} of WISHLIST)
    await addWishlistItem(database, {name}, note, nowMs);
}
