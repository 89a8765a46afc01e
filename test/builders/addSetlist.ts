import {parseSetlistText} from '@stublight/domain/setlists/parseSetlistText';
import {planSetlistCreation} from '../../src/database/mutations/setlistChanges';
import {writeChanges} from '../../src/database/mutations/writeChanges';
import {selectConcert} from '../../src/database/queries/concertQueries';

export async function addSetlist(database, concertId, text, lineupIndex = 0) {
  const {lineup} = await selectConcert(database, concertId, Date.now());
  await writeChanges(database, Date.now(), () =>
    planSetlistCreation(
      concertId,
      lineup[lineupIndex].artist.id,
      parseSetlistText(text),
    ),
  );
}
