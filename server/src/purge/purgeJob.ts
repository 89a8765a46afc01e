import {millisecondsInMinute} from 'date-fns/constants';
import type {FastifyPluginAsync} from 'fastify';
import {scheduleJob} from '../scheduleJob';
import {purgeExpiredData} from './purgeExpiredData';

const PURGE_INTERVAL_MS = 15 * millisecondsInMinute;

export const purgeJob: FastifyPluginAsync = async server => {
  scheduleJob(server, {
    name: 'purgeExpiredData',
    intervalMs: PURGE_INTERVAL_MS,
    runJob: signal =>
      purgeExpiredData(server.pool, server.config.FILES_DIRECTORY, signal),
  });
};
