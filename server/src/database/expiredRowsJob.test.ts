import {setUpTestApi, startTestApi} from '../../../test/server/testApi';

const api = setUpTestApi();

/** A server runs the job at start, and waits for it when it closes. */
async function runJob() {
  const {close} = await startTestApi();
  await close();
}

test('deletes only the rate limit windows that have ended', async () => {
  const {pool} = api.server;
  await pool.query(
    `insert into rate_limits (key, request_count, window_ends_at)
     values ('job:ended', 1, 'epoch'), ('job:open', 1, 'infinity')`,
  );

  await runJob();

  const {rows} = await pool.query(
    `select key from rate_limits where key like 'job:%'`,
  );
  expect(rows).toEqual([{key: 'job:open'}]);
});

test('deletes only the sign-in codes that have expired', async () => {
  const {pool} = api.server;
  await pool.query(
    `insert into sign_in_codes (email_hash, code_hash, expires_at)
     values ('expired', 'job', 'epoch'), ('valid', 'job', 'infinity')`,
  );

  await runJob();

  const {rows} = await pool.query(
    `select email_hash from sign_in_codes where code_hash = 'job'`,
  );
  expect(rows).toEqual([{email_hash: 'valid'}]);
});
