import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {FastifyPluginAsync} from 'fastify';
import {scheduleJob} from '../scheduleJob';
import {purgeExpiredData} from './purgeExpiredData';
import {sweepStoredFiles} from './sweepStoredFiles';

const PURGE_INTERVAL_MS = 15 * millisecondsInMinute;

export const purgeJob: FastifyPluginAsync = async server => {
  scheduleJob(server, {
    name: 'purgeExpiredData',
    intervalMs: PURGE_INTERVAL_MS,
    runJob: signal =>
      purgeExpiredData(server.pool, server.config.FILES_DIRECTORY, signal),
  });
  scheduleJob(server, {
    name: 'sweepStoredFiles',
    intervalMs: millisecondsInDay,
    runJob: signal =>
      sweepStoredFiles(server.pool, server.config.FILES_DIRECTORY, signal),
  });
};
