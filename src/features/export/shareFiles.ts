import {createRandomId} from '@stublight/domain/records/recordIds';
import type {PlatformAdapters} from '../../platform/PlatformAdapters';

/** Passes `runTask` an unused directory in the cache, and deletes it afterwards, so that no copy of the diary stays behind. */
export async function runWithTemporaryDirectory<Result>(
  fileStorage: PlatformAdapters['fileStorage'],
  runTask: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = fileStorage.getCacheUri(createRandomId());
  try {
    return await runTask(directoryUri);
  } finally {
    await fileStorage.deletePath(directoryUri);
  }
}

export function shareCsv(
  {fileStorage, shareSheet}: PlatformAdapters,
  fileName: string,
  csv: string,
): Promise<void> {
  return runWithTemporaryDirectory(fileStorage, async directoryUri => {
    const uri = `${directoryUri}/export.csv`;
    await fileStorage.writeText(uri, csv);
    await shareSheet.shareContent({file: {uri, mime: 'text/csv', fileName}});
  });
}
