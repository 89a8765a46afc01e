import type {Database} from '@nozbe/watermelondb';

const OWNER_ID_KEY = 'ownerId';

/** True if the device's records belong to the account of `accountId`. */
export async function isDatabaseOwner(
  database: Database,
  accountId: string,
): Promise<boolean> {
  return (await database.localStorage.get(OWNER_ID_KEY)) === accountId;
}

export function setDatabaseOwner(
  database: Database,
  accountId: string,
): Promise<void> {
  return database.localStorage.set(OWNER_ID_KEY, accountId);
}
