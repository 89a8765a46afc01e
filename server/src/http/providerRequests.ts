import {attempt} from 'es-toolkit';
import type {z} from 'zod';
import {HttpError} from './HttpError';

export interface ProviderResponse {
  host: string;
  status: number;
  /** Null when the body is not JSON. */
  body: unknown;
}

/** Resolves for any status. An error names only the host, since `url` can hold a key. */
export async function sendProviderRequest(
  url: URL,
  timeoutMs: number,
  options?: RequestInit,
): Promise<ProviderResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {...options, signal, redirect: 'error'});
    const text = await response.text();
    const [, body] = attempt((): unknown => JSON.parse(text));
    return {host: url.host, status: response.status, body};
  } catch {
    if (signal.aborted) {
      throw new HttpError(
        504,
        'provider_timeout',
        `${url.host} exceeded timeoutMs ${timeoutMs}`,
      );
    }
    throw new HttpError(502, 'provider_failed', `${url.host} is unreachable`);
  }
}

/** Returns the body of a successful response, and throws an `HttpError` for any other. */
export function parseProviderResponse<Body>(
  {host, status, body}: ProviderResponse,
  schema: z.ZodType<Body>,
): Body {
  const message = `${host} returned status ${status}`;
  if (status === 429) throw new HttpError(503, 'provider_busy', message);
  if (status >= 300) throw new HttpError(502, 'provider_failed', message);
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new HttpError(
    502,
    'provider_failed',
    `${message} with an unexpected body`,
  );
}
