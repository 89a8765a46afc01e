import {millisecondsInHour} from 'date-fns/constants';
import type {FastifyPluginAsync} from 'fastify';
import type {Pool} from 'pg';
import {scheduleJob} from '../scheduleJob';

/** Replicas can run it at the same time. */
async function deleteExpiredRows(pool: Pool): Promise<void> {
  await pool.query('delete from sign_in_codes where expires_at < now()');
  await pool.query('delete from rate_limits where window_ends_at < now()');
}

export const expiredRowsJob: FastifyPluginAsync = async server => {
  scheduleJob(server, {
    name: 'deleteExpiredRows',
    intervalMs: millisecondsInHour,
    runJob: () => deleteExpiredRows(server.pool),
  });
};
