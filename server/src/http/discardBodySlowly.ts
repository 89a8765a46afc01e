import type {Readable} from 'node:stream';
import {delay, limitAsync} from 'es-toolkit';

/** About 60 MB a second for all bodies together, in Node's chunks of 64 kB. */
const CHUNK_INTERVAL_MS = 1;

const waitForChunkInterval = limitAsync(() => delay(CHUNK_INTERVAL_MS), 1);

/**
 * Reads a refused request's body to its end, since a client that is cut off
 * while it sends can miss the refusal. Node would read it at full speed, which
 * delays every other request.
 */
export function discardBodySlowly(body: Readable): void {
  body.on('data', async () => {
    body.pause();
    await waitForChunkInterval();
    body.resume();
  });
}
