import {normalizeIP} from '@fastify/rate-limit';
import {secondsInHour} from 'date-fns/constants';
import type {FastifyRequest} from 'fastify';
import {enforceRateLimit} from '../http/enforceRateLimit';
import {hashWithKey} from '../secrets';

/** Counts every sign-in route together, per IPv4 address or IPv6 subnet. */
export function limitSignInRequests(request: FastifyRequest): Promise<void> {
  const {config, pool} = request.server;
  return enforceRateLimit(pool, {
    key: `sign-in-ip:${hashWithKey(normalizeIP(request.ip), config.SECRET_KEY)}`,
    maxRequestCount: config.SIGN_IN_REQUESTS_PER_IP_PER_HOUR,
    windowSeconds: secondsInHour,
  });
}
