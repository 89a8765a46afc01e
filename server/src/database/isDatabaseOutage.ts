/** SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown, start-up), and socket errors. */
const OUTAGE_CODE_PATTERN =
  /^(08...|53...|57P..|ECONNREFUSED|ECONNRESET|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT)$/;

/** node-postgres gives its own connection errors no code. */
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** A socket error is PostgreSQL's, since each provider adapter turns its own into an `HttpError`. */
export function isDatabaseOutage(error: Error & {code?: string}): boolean {
  return (
    OUTAGE_CODE_PATTERN.test(error.code ?? '') ||
    OUTAGE_MESSAGE_PATTERN.test(error.message)
  );
}
