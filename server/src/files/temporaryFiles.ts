import {randomUUID} from 'node:crypto';
import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';

/** It shares a volume with the stored files, so that a rename is atomic. */
async function ensureTemporaryDirectory(
  filesDirectory: string,
): Promise<string> {
  const temporaryDirectory = path.join(filesDirectory, 'tmp');
  await mkdir(temporaryDirectory, {recursive: true});
  return temporaryDirectory;
}

/** Passes `runTask` an unused path, and deletes the file unless `runTask` has renamed it. */
export async function runWithTemporaryFile(
  filesDirectory: string,
  runTask: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = path.join(
    await ensureTemporaryDirectory(filesDirectory),
    `${Date.now()}-${randomUUID()}`,
  );
  try {
    await runTask(temporaryPath);
  } finally {
    await rm(temporaryPath, {force: true});
  }
}

/** Deletes what crashed processes left behind. A file's name starts with its creation time. */
export async function deleteTemporaryFiles(
  filesDirectory: string,
  createdBeforeMs: number,
): Promise<void> {
  const temporaryDirectory = await ensureTemporaryDirectory(filesDirectory);
  for (const fileName of await readdir(temporaryDirectory)) {
    if (Number.parseInt(fileName, 10) < createdBeforeMs)
      await rm(path.join(temporaryDirectory, fileName), {force: true});
  }
}
