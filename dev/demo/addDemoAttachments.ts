import type {Database} from '@nozbe/watermelondb';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {
  planAutomaticEdit,
  planCreation,
} from '../../src/database/mutations/recordChanges';
import {writeChanges} from '../../src/database/mutations/writeChanges';
import {selectPendingUploads} from '../../src/database/queries/attachmentQueries';
import {selectConcerts} from '../../src/database/queries/concertQueries';
import {renderDemoFiles, type DemoFile} from './renderDemoFiles';

function writeAttachments(
  database: Database,
  files: DemoFile[],
): Promise<void> {
  return writeChanges(database, Date.now(), () =>
    files.map(({content, ...fields}) =>
      planCreation('attachments', createRandomId(), {
        ...fields,
        mime: 'image/jpeg',
        bytes: content.length,
        uploadState: 'pending',
      }),
    ),
  );
}

function markAttachmentsUploaded(database: Database): Promise<void> {
  return writeChanges(database, Date.now(), async () =>
    (await selectPendingUploads(database)).map(({id}) =>
      planAutomaticEdit('attachments', id, {uploadState: 'uploaded'}),
    ),
  );
}

async function uploadDemoFile(
  apiUrl: string,
  token: string,
  {storageKey, content}: DemoFile,
): Promise<void> {
  const {ok, status} = await fetch(`${apiUrl}/files/${storageKey}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/octet-stream',
    },
    body: new Uint8Array(content),
  });
  if (!ok)
    throw new Error(
      `Upload of storageKey ${storageKey} received status ${status}`,
    );
}

/** Adds tickets and photos to the demo diary of a headless device, and uploads them. */
export async function addDemoAttachments(
  {
    database,
    syncRecords,
  }: {database: Database; syncRecords: () => Promise<unknown>},
  apiUrl: string,
  token: string,
): Promise<void> {
  const files = await renderDemoFiles(
    await selectConcerts(database, {filter: {}}, Date.now()),
  );
  await writeAttachments(database, files);
  await syncRecords();
  for (const file of files) await uploadDemoFile(apiUrl, token, file);
  await markAttachmentsUploaded(database);
  await syncRecords();
}
