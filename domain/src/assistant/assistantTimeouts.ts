/** How long the app waits for an assistant route. */
export const ASSISTANT_TIMEOUT_MS = 60_000;

/** Below `ASSISTANT_TIMEOUT_MS`, so that the app receives the server's error. */
export const MAX_MODEL_TIMEOUT_MS = 50_000;
