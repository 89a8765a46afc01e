import {millisecondsInHour} from 'date-fns/constants';
import type {FastifyPluginAsync} from 'fastify';

/** Deletes expired sign-in codes and rate limit windows at start and every hour. Replicas can overlap. */
export const expiredRowsJob: FastifyPluginAsync = async server => {
  async function deleteExpiredRows(): Promise<void> {
    try {
      await server.pool.query(
        'delete from sign_in_codes where expires_at < now()',
      );
      await server.pool.query(
        'delete from rate_limits where window_ends_at < now()',
      );
    } catch (error) {
      server.log.warn({err: error}, 'Deleting expired rows failed');
    }
  }

  const timer = setInterval(deleteExpiredRows, millisecondsInHour);
  server.addHook('onReady', deleteExpiredRows);
  server.addHook('onClose', async () => clearInterval(timer));
};
