/** An expected failure. The app words it for the user by `code`, and sends no crash report. */
export class CodedError<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
  ) {
    super(message);
  }
}

/** Returns a `catch` handler that gives any error `code`. */
export function rethrowAs(code: string): (error: unknown) => never {
  return error => {
    throw new CodedError(code, String(error));
  };
}
