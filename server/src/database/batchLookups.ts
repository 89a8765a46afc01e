import {setImmediate} from 'node:timers/promises';

/**
 * Makes the lookups of one event loop iteration share a call of `selectValues`.
 * The call starts after each of its lookups, so no value is stale.
 */
export function batchLookups<Key, Value>(
  selectValues: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  const pendingKeys: Key[] = [];
  let pendingBatch: Promise<Map<Key, Value>> | undefined;

  async function runBatch(): Promise<Map<Key, Value>> {
    await setImmediate();
    pendingBatch = undefined;
    return selectValues(pendingKeys.splice(0));
  }

  return async key => {
    pendingKeys.push(key);
    pendingBatch ??= runBatch();
    return (await pendingBatch).get(key);
  };
}
