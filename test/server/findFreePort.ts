import getPort, {portNumbers} from 'get-port';

const FIRST_PORT = 11_000;
const PORTS_PER_PROCESS = 10;
const PORT_RANGE_COUNT = 2_000;

/**
 * Returns a port that stays free until a server listens on it: it is below the
 * system's ephemeral ports, in a range that depends on the process id.
 */
export function findFreePort(): Promise<number> {
  const minPort =
    FIRST_PORT + (process.pid % PORT_RANGE_COUNT) * PORTS_PER_PROCESS;
  return getPort({
    host: '127.0.0.1',
    port: portNumbers(minPort, minPort + PORTS_PER_PROCESS - 1),
  });
}
