import initSqlJs from 'sql.js';
import {createSqlJsAdapter} from '../../../dev/database/createSqlJsAdapter';
import {createDatabase} from '../../../src/database/createDatabase';
import {syncRecords} from '../../../src/database/replication/syncRecords';
import {applyLoweredTimestamps, selectRecordsById} from './invariants';

class InjectedFault extends Error {}

const FAULTS = [
  'dropRequest',
  'delayRequest',
  'repeatRequest',
  'loseReply',
  'restart',
  'editMeanwhile',
];
const OUTCOMES = [...FAULTS, ...Array(12).fill('deliver')];

/** A device with its own SQLite file and clock, whose requests meet random faults. */
export async function createSimulatedDevice({
  serverTransport,
  getServerTime,
  random,
  clockOffsetMs,
  delayedRequests,
  performEdit,
}) {
  const connection = new (await initSqlJs()).Database();
  const openDatabase = () =>
    createDatabase(options => createSqlJsAdapter(connection, options));

  async function trackLoweredTimestamps() {
    if (device.edits.some(edit => edit.timestamp > getServerTime()))
      applyLoweredTimestamps(
        device.edits,
        await selectRecordsById(device.database),
      );
  }

  const transport = {
    ...serverTransport,
    async pullRecords(since) {
      const page = await serverTransport.pullRecords(since);
      return {...page, serverTime: getServerTime()};
    },
    async pushRecords(records) {
      await trackLoweredTimestamps();
      const response = await serverTransport.pushRecords(records);
      return {...response, serverTime: getServerTime()};
    },
  };

  async function sendWithFaults(sendRequest) {
    await trackLoweredTimestamps();
    const outcome = random.pickItem(OUTCOMES);
    if (outcome === 'delayRequest') delayedRequests.push(sendRequest);
    if (outcome === 'delayRequest' || outcome === 'dropRequest')
      throw new InjectedFault();
    if (outcome === 'repeatRequest') await sendRequest();
    const response = await sendRequest();
    if (outcome === 'loseReply') throw new InjectedFault();
    if (outcome === 'editMeanwhile') await performEdit(device);
    // A killed process never resumes, so its sync never learns the outcome.
    return outcome === 'restart'
      ? new Promise(() => restartProcess())
      : response;
  }

  let restartProcess;
  const faultyTransport = {
    getMaxPushBytes: transport.getMaxPushBytes,
    pullRecords: since => sendWithFaults(() => transport.pullRecords(since)),
    pushRecords: records =>
      sendWithFaults(() => transport.pushRecords(records)),
  };

  const device = {
    clockOffsetMs,
    edits: [],
    database: openDatabase(),
    syncWithoutFaults: () => syncRecords(device.database, transport),
    syncWithFaults: () =>
      new Promise((resolve, reject) => {
        restartProcess = () => {
          device.database = openDatabase();
          resolve();
        };
        syncRecords(device.database, faultyTransport).then(resolve, error =>
          error instanceof InjectedFault ? resolve() : reject(error),
        );
      }),
    close: () => connection.close(),
  };
  return device;
}
