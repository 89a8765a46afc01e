import type {Database} from '@nozbe/watermelondb';

const COMPLETED_PULL_KEY = 'hasCompletedPull';

/** False until the device has received the account's whole diary once. */
export async function hasCompletedPull(database: Database): Promise<boolean> {
  return (await database.localStorage.get(COMPLETED_PULL_KEY)) === true;
}

export async function markPullCompleted(database: Database): Promise<void> {
  if (!(await hasCompletedPull(database)))
    await database.localStorage.set(COMPLETED_PULL_KEY, true);
}
