import {createSession} from '../../server/src/auth/sessions';
import {findOrCreateUserId} from '../../server/src/users/accounts';
import {createHeadlessDevice} from '../createHeadlessDevice';
import {grantPremium} from '../grantPremium';
import type {DevApi} from '../startDevApi';
import {addDemoAttachments} from './addDemoAttachments';
import {writeDemoDiary} from './writeDemoDiary';

export const DEMO_EMAIL = 'demo@stublight.test';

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
  await addDemoAttachments(device, url, token);
  await pool.query('delete from sessions where user_id = $1', [userId]);
}
