import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isDatabaseOutage} from '../database/isDatabaseOutage';
import {HttpError, RateLimitError} from './HttpError';

const MAX_MESSAGE_LENGTH = 1_000;
const UPSTREAM_FAILURE_STATUS_CODES = [502, 503, 504];
const STORAGE_FAILURE_CODES = ['ENOSPC', 'EDQUOT', 'EROFS', 'EACCES', 'EIO'];

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new HttpError(
      413,
      'body_too_large',
      `body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  // Fastify and its plugins set `statusCode` on an error that the request caused.
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(
      error.statusCode,
      'invalid_request',
      error.message.slice(0, MAX_MESSAGE_LENGTH),
    );
  }
  if (isDatabaseOutage(error)) {
    return new HttpError(
      503,
      'database_unavailable',
      `PostgreSQL is unavailable (${error.code ?? error.message})`,
    );
  }
  if (STORAGE_FAILURE_CODES.includes(error.code)) {
    return new HttpError(
      503,
      'storage_unavailable',
      `FILES_DIRECTORY is unavailable (${error.code})`,
    );
  }
  request.log.error({err: error}, 'Unhandled error');
  return new HttpError(500, 'internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const {statusCode, code, message, subcode} =
    error instanceof HttpError ? error : toHttpError(error, request);
  if (UPSTREAM_FAILURE_STATUS_CODES.includes(statusCode))
    request.log.warn({code}, message);
  if (error instanceof RateLimitError)
    reply.header('retry-after', error.retryAfterSeconds);
  return reply.status(statusCode).send({code, message, subcode});
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new HttpError(
    404,
    'not_found',
    `No route matches ${request.method} ${request.url}`,
  );
}
