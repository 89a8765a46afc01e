import {existsSync} from 'node:fs';
import {readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import type {FileVariant} from '@stublight/domain/attachments/fileSchemas';
import {idSchema} from '@stublight/domain/records/recordSchemas';

export type FilePaths = Record<FileVariant, string>;

/** `userId` and `storageKey` are uuids, so the paths stay inside the user's directory. */
export function getFilePaths(
  filesDirectory: string,
  userId: string,
  storageKey: string,
): FilePaths {
  const original = path.join(filesDirectory, userId, storageKey);
  return {original, thumbnail: `${original}.thumbnail`};
}

async function listIds(directory: string): Promise<string[]> {
  const names = existsSync(directory) ? await readdir(directory) : [];
  return names.filter(name => idSchema.safeParse(name).success);
}

export function listUserIds(filesDirectory: string): Promise<string[]> {
  return listIds(filesDirectory);
}

export function listStorageKeys(
  filesDirectory: string,
  userId: string,
): Promise<string[]> {
  return listIds(path.join(filesDirectory, userId));
}

export async function deleteFileVariants(filePaths: FilePaths): Promise<void> {
  for (const filePath of Object.values(filePaths))
    await rm(filePath, {force: true});
}

/** Call it after deleting the user's row, when no upload can complete any more. */
export function deleteUserFiles(
  filesDirectory: string,
  userId: string,
): Promise<void> {
  return rm(path.join(filesDirectory, userId), {recursive: true, force: true});
}
