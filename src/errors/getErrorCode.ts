/** Returns the `code` of a `CodedError`, an RTK Query error or any error that has one. */
export function getErrorCode(error: unknown): string {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : 'unknown';
}
