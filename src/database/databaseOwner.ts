import type {Database} from '@nozbe/watermelondb';

const OWNER_ID_KEY = 'ownerId';

/** Returns the id of the account whose records the device holds, or undefined after a reset. */
export function getDatabaseOwnerId(
  database: Database,
): Promise<string | undefined> {
  return database.localStorage.get<string>(OWNER_ID_KEY);
}

export function setDatabaseOwner(
  database: Database,
  accountId: string,
): Promise<void> {
  return database.localStorage.set(OWNER_ID_KEY, accountId);
}
