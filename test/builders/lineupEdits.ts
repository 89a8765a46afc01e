import {
  buildLineup,
  toConcertInput,
} from '@stublight/domain/concerts/concertInput';
import {deriveId} from '@stublight/domain/records/recordIds';
import {planCreation} from '../../src/database/mutations/recordChanges';
import {updateConcert} from '../../src/database/mutations/updateConcert';
import {writeChanges} from '../../src/database/mutations/writeChanges';
import {selectConcert} from '../../src/database/queries/concertQueries';
import {findEntityId} from './entityRecords';

export async function setLineup(database, concertId, artistNames) {
  const concert = await selectConcert(database, concertId, Date.now());
  const lineup = buildLineup(artistNames.map(name => ({name})));
  await updateConcert(
    database,
    concert,
    {...toConcertInput(concert), lineup},
    Date.now(),
  );
}

/** Adds a stored artist as release 1.0.0 does, always under the derived id. */
export async function addReleasedSupportAct(database, concertId, artistName) {
  const artistId = await findEntityId(database, 'artists', artistName);
  await writeChanges(database, Date.now(), () => [
    planCreation('concert_artists', deriveId(concertId, artistId), {
      concertId,
      artistId,
      role: 'support',
      position: 1,
      wasSeen: true,
    }),
  ]);
}
