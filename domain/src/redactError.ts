export interface RedactedError {
  name: string;
  code?: string;
  /** The stack frames, without the message that precedes them. */
  stack: string;
}

/** Keeps what locates a fault and drops the message, which can quote diary text or a token. */
export function redactError(error: unknown): RedactedError {
  if (!(error instanceof Error)) return {name: typeof error, stack: ''};
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return {
    name: error.name,
    code: 'code' in error ? String(error.code) : undefined,
    stack: frames.join('\n'),
  };
}
