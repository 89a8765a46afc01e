import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import {redactError} from '@stublight/domain/redactError';

/** Writes one line a request. It names the route's pattern, because a URL can hold a token or a search. */
class RouteLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    reply.log.info(
      {
        req: request,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        err: error ?? undefined,
      },
      'Request completed',
    );
  }
}

export function createLoggingOptions(
  level: string,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RouteLogController(),
    logger: {
      level,
      serializers: {
        req: request => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
        err(error) {
          const {name, code, stack} = redactError(error);
          return {type: name, code, message: '[redacted]', stack};
        },
      },
    },
  };
}
