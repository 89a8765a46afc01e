import {millisecondsInDay} from 'date-fns/constants';
import {isEqual, sortBy} from 'es-toolkit';
import {deriveId} from '@stublight/domain/records/recordIds';
import {createSession} from '../../../server/src/auth/sessions';
import {runInTransaction} from '../../../server/src/database/runInTransaction';
import {purgeConcerts} from '../../../server/src/sync/purgedConcerts';
import {findOrCreateUserId} from '../../../server/src/users/accounts';
import {createSyncTransport} from '../../../src/sync/syncTransport';
import {createUniqueEmail} from '../../server/testApi';
import {
  findDoubledSongs,
  findLostNotesLines,
  findRevivedNotes,
  findWrongCompanions,
} from './contentInvariants';
import {createJournal} from './contentOperations';
import {createRandomSource} from './createRandomSource';
import {createSimulatedDevice} from './createSimulatedDevice';
import {
  findIncompleteConcerts,
  findLostEdits,
  findStampedEdits,
  selectAllConcerts,
  selectRecordsById,
} from './invariants';
import {addRandomConcert, locateVenue, USER_OPERATIONS} from './operations';

const STEP_COUNT = 90;
/** The third device is offline from this step until the end, so it returns after the purge. */
const DISCONNECTION_STEP = 45;
const PURGE_STEP = 70;

/** Runs three devices against `replicas` of the API, and returns every violated invariant. */
export async function runSimulation(replicas, seed) {
  const {pool} = replicas[0].server;
  const random = createRandomSource(seed);
  const userId = await findOrCreateUserId(pool, createUniqueEmail());
  const token = await createSession(pool, userId, 'Simulation');
  const transport = createSyncTransport(() => ({
    apiUrl: random.pickItem(replicas).url,
    token,
  }));
  const delayedRequests = [];
  const journal = createJournal();
  const incompleteConcerts = [];
  const purgedConcerts = [];
  let trueTimeMs = Date.parse('2026-01-01T00:00Z');

  async function performEdit(device) {
    const {database, clockOffsetMs, openFormConcert} = device;
    const concerts = sortBy(await selectAllConcerts(database), ['tourName']);
    const runOperation =
      concerts.length === 0
        ? addRandomConcert
        : random.pickItem([...USER_OPERATIONS, locateVenue]);
    const recordsBefore = await selectRecordsById(database);
    await runOperation({
      database,
      random,
      nowMs: trueTimeMs + clockOffsetMs,
      concert: random.pickItem(concerts),
      otherConcert: random.pickItem(concerts),
      firstConcert: concerts[0],
      openFormConcert: recordsBefore.has(openFormConcert?.id)
        ? openFormConcert
        : concerts[0],
      journal,
    });
    device.openFormConcert = concerts[0];
    if (runOperation !== locateVenue)
      device.edits.push(
        ...findStampedEdits(recordsBefore, await selectRecordsById(database)),
      );
  }

  async function purgeDeletedConcerts() {
    const {concerts = []} = (await transport.pullRecords(0)).records;
    purgedConcerts.push(
      ...concerts.filter(concert => concert.deletedAt !== null),
    );
    await runInTransaction(pool, client =>
      purgeConcerts(
        client,
        userId,
        purgedConcerts.map(concert => concert.id),
      ),
    );
  }

  const devices = await Promise.all(
    [0, millisecondsInDay, -millisecondsInDay].map(clockOffsetMs =>
      createSimulatedDevice({
        serverTransport: transport,
        getServerTime: () => trueTimeMs,
        random,
        clockOffsetMs,
        delayedRequests,
        performEdit,
      }),
    ),
  );

  for (let step = 0; step < STEP_COUNT; step += 1) {
    trueTimeMs += random.pickItem([0, 1, 500, 60_000, millisecondsInDay]);
    const device = random.pickItem(devices);
    const isOffline = device === devices[2] && step >= DISCONNECTION_STEP;
    if (isOffline || random.pickInteger(2) === 0) await performEdit(device);
    else await device.syncWithFaults();
    if (random.pickInteger(8) === 0) await delayedRequests.shift()?.();
    if (step === PURGE_STEP) await purgeDeletedConcerts();
    incompleteConcerts.push(...(await findIncompleteConcerts(device.database)));
  }

  const rejections = [];
  for (const device of [...devices, ...devices, ...devices])
    rejections.push(...(await device.syncWithoutFaults()));
  const {records} = await transport.pullRecords(0);
  const concerts = records.concerts ?? [];
  const serverRecords = Object.values(records).flat();
  const serverState = new Map(serverRecords.map(record => [record.id, record]));
  const deviceStates = await Promise.all(
    devices.map(device => selectRecordsById(device.database)),
  );
  const doubledSongs = await findDoubledSongs(devices[0].database);
  // The copy of a purged concert also holds edits that were made under the purged id.
  const purgedIds = new Set(
    purgedConcerts.flatMap(({id}) => [id, deriveId('rescued', id)]),
  );
  devices.forEach(device => device.close());

  return {
    divergedDeviceCount: deviceStates.filter(
      state => !isEqual(state, serverState),
    ).length,
    lostEdits: findLostEdits(
      devices.flatMap(device => device.edits),
      serverState,
      purgedIds,
    ),
    lostNotesLines: findLostNotesLines(journal, [
      ...concerts,
      ...purgedConcerts,
    ]),
    revivedNotes: findRevivedNotes(journal, concerts),
    wrongCompanions: findWrongCompanions(journal, concerts),
    doubledSongs,
    incompleteConcerts,
    rejections,
  };
}
