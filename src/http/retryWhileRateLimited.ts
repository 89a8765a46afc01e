import {delay, random} from 'es-toolkit';

export interface HttpOutcome {
  status: number;
  /** The `Retry-After` header, in seconds. */
  retryAfter: string | null;
}

const MAX_TOTAL_DELAY_MS = 30_000;
/** Keeps requests that were refused together from returning together. */
const MAX_JITTER_MS = 500;

/** Repeats a request after each 429, as `Retry-After` says. Returns a 429 that would take too long to wait out. */
export async function retryWhileRateLimited<Outcome extends HttpOutcome>(
  sendRequest: () => Promise<Outcome>,
): Promise<Outcome> {
  let totalDelayMs = 0;
  for (;;) {
    const outcome = await sendRequest();
    const retryAfterMs = Number(outcome.retryAfter) * 1000;
    if (outcome.status !== 429 || !retryAfterMs) return outcome;
    totalDelayMs += retryAfterMs;
    if (totalDelayMs > MAX_TOTAL_DELAY_MS) return outcome;
    await delay(retryAfterMs + random(MAX_JITTER_MS));
  }
}
