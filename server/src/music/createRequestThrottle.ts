import {delay} from 'es-toolkit';
import type {ProviderResponse} from '../http/providerRequests';

const REQUEST_INTERVAL_MS = 20;
const RETRY_DELAYS_MS = [300, 600, 1_200];

type SendRequest = () => Promise<ProviderResponse>;

/**
 * Spaces requests, and repeats one that receives 429. Apple Music's limit is for
 * the whole team and clears within a second, so a 429 delays later requests too.
 */
export function createRequestThrottle(): (
  sendRequest: SendRequest,
) => Promise<ProviderResponse> {
  let nextStartAt = 0;

  async function sendAfter(
    delayMs: number,
    sendRequest: SendRequest,
  ): Promise<ProviderResponse> {
    const startAt = Math.max(nextStartAt, Date.now() + delayMs);
    nextStartAt = startAt + REQUEST_INTERVAL_MS;
    await delay(startAt - Date.now());
    return sendRequest();
  }

  return async sendRequest => {
    let response = await sendAfter(0, sendRequest);
    for (const delayMs of RETRY_DELAYS_MS) {
      if (response.status !== 429) break;
      response = await sendAfter(delayMs, sendRequest);
    }
    return response;
  };
}
