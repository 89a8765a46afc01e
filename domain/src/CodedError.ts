/** An expected failure. The app words it for the user by `code`, and sends no crash report. */
export class CodedError<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
  ) {
    super(message);
  }
}
