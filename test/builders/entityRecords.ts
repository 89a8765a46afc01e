import sql from 'sql-template-tag';
import {buildLineup} from '@stublight/domain/concerts/concertInput';
import {mergeEntity} from '../../src/database/mutations/entityMutations';
import {planSetlistCreation} from '../../src/database/mutations/setlistChanges';
import {writeChanges} from '../../src/database/mutations/writeChanges';
import {selectRecords} from '../../src/database/selectRows';

/** `table` is `artists` or `venues`. */
export async function findEntityId(database, table, name) {
  const [record] = await selectRecords(database, table, sql`name = ${name}`);
  return record.id;
}

export async function mergeByName(database, table, sourceName, targetName) {
  const sourceId = await findEntityId(database, table, sourceName);
  const targetId = await findEntityId(database, table, targetName);
  await mergeEntity(database, table, sourceId, targetId, Date.now());
}

export async function addArtistSongs(database, concertId, artistName, titles) {
  const artistId = await findEntityId(database, 'artists', artistName);
  const songs = titles.map(title => ({title, isEncore: false, note: null}));
  await writeChanges(database, Date.now(), () =>
    planSetlistCreation(concertId, artistId, songs),
  );
}

/** Returns a lineup of `seenNames`, headliner first, followed by `missedNames`. */
export function buildPartlySeenLineup(seenNames, missedNames) {
  return buildLineup([...seenNames, ...missedNames].map(name => ({name}))).map(
    (entry, index) => ({...entry, wasSeen: index < seenNames.length}),
  );
}
