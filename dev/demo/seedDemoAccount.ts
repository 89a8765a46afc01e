import type {Database} from '@nozbe/watermelondb';
import {createSession} from '../../server/src/auth/sessions';
import {findOrCreateUserId} from '../../server/src/users/accounts';
import {planAutomaticEdit} from '../../src/database/mutations/recordChanges';
import {writeChanges} from '../../src/database/mutations/writeChanges';
import {selectPendingUploads} from '../../src/database/queries/attachmentQueries';
import {createHeadlessDevice} from '../createHeadlessDevice';
import {grantPremium} from '../grantPremium';
import type {DevApi} from '../startDevApi';
import {addDemoAttachments, type DemoFile} from './addDemoAttachments';
import {writeDemoDiary} from './writeDemoDiary';

export const DEMO_EMAIL = 'demo@stublight.test';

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

/** Creates the premium demo account, unless it exists, through the app's own write and sync code. */
export async function seedDemoAccount({
  url,
  server: {pool},
}: DevApi): Promise<void> {
  const {rowCount} = await pool.query('select from users where email = $1', [
    DEMO_EMAIL,
  ]);
  if (rowCount !== 0) return;

  const userId = await findOrCreateUserId(pool, DEMO_EMAIL);
  await grantPremium(pool, userId);
  const token = await createSession(pool, userId, 'Demo seed');
  const device = await createHeadlessDevice(url, token);
  await writeDemoDiary(device.database, Date.now());
  const files = await addDemoAttachments(device.database, Date.now());
  await device.syncRecords();
  for (const file of files) await uploadDemoFile(url, token, file);
  await markAttachmentsUploaded(device.database);
  await device.syncRecords();
  await pool.query('delete from sessions where user_id = $1', [userId]);
}
