import initSqlJs from 'sql.js';
import {createSqlJsAdapter} from '../../../dev/database/createSqlJsAdapter';
import {createDatabase} from '../../../src/database/createDatabase';
import {syncRecords} from '../../../src/database/replication/syncRecords';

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
  transport,
  random,
  clockOffsetMs,
  delayedRequests,
  performEdit,
}) {
  const connection = new (await initSqlJs()).Database();
  const openDatabase = () =>
    createDatabase(options => createSqlJsAdapter(connection, options));

  async function sendWithFaults(sendRequest) {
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
