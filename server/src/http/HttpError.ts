/** An error that reaches the client as `{code, message, subcode}` with `statusCode`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly subcode?: string,
  ) {
    super(message);
  }
}

/** A 429 whose `Retry-After` header tells the client when to repeat the request. */
export class RateLimitError extends HttpError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, 'rate_limited', message);
  }
}
