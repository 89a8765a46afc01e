import {millisecondsInMinute} from 'date-fns/constants';
import type {FastifyPluginAsync} from 'fastify';
import {purgeExpiredData} from './purgeExpiredData';

const PURGE_INTERVAL_MS = 15 * millisecondsInMinute;

export const purgeJob: FastifyPluginAsync = async server => {
  const timer = setInterval(
    () =>
      purgeExpiredData(server.pool, server.config.FILES_DIRECTORY).catch(
        (error: Error) =>
          server.log.error({stack: error.stack}, 'Purge failed'),
      ),
    PURGE_INTERVAL_MS,
  );
  server.addHook('onClose', async () => clearInterval(timer));
};
