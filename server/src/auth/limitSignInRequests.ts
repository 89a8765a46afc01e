import {normalizeIP} from '@fastify/rate-limit';
import {secondsInHour} from 'date-fns/constants';
import type {FastifyRequest} from 'fastify';
import {enforceRateLimit} from '../http/enforceRateLimit';
import {hashWithKey} from '../secrets';

export function getSignInIpKey({ip, server}: FastifyRequest): string {
  return `sign-in-ip:${hashWithKey(normalizeIP(ip), server.config.SECRET_KEY)}`;
}

/** Counts every sign-in route together, per IPv4 address or IPv6 subnet. */
export function limitSignInRequests(request: FastifyRequest): Promise<void> {
  const {config, pool} = request.server;
  return enforceRateLimit(pool, {
    key: getSignInIpKey(request),
    maxRequestCount: config.SIGN_IN_REQUESTS_PER_IP_PER_HOUR,
    windowSeconds: secondsInHour,
  });
}
