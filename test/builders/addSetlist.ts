import {parseSetlistText} from '@stublight/domain/setlists/parseSetlistText';
import {selectConcert} from '../../src/database/queries/concertQueries';
import {appendSongs} from '../../src/features/setlists/setlistMutations';

export async function addSetlist(database, concertId, text, lineupIndex = 0) {
  const {lineup} = await selectConcert(database, concertId, Date.now());
  await appendSongs(
    database,
    {concertId, artistId: lineup[lineupIndex].artist.id},
    parseSetlistText(text),
    Date.now(),
  );
}
