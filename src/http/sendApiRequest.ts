import {apiErrorBodySchema} from '@stublight/domain/apiErrors';
import {CodedError} from '@stublight/domain/CodedError';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface ApiConnection {
  apiUrl: string;
  token: string | null;
}

export interface ApiRequest {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  timeoutMs?: number;
}

function buildUrl(apiUrl: string, {path, query = {}}: ApiRequest): string {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return parameters.length === 0
    ? apiUrl + path
    : `${apiUrl}${path}?${parameters.join('&')}`;
}

async function readResponse(response: Response): Promise<unknown> {
  if (response.status === 204) return null;
  const isJson = response.headers
    .get('content-type')
    ?.includes('application/json');
  const body: unknown = isJson ? await response.json() : undefined;
  if (response.ok && isJson) return body;

  const {data: errorBody} = apiErrorBodySchema.safeParse(body);
  if (errorBody) throw new CodedError(errorBody.code, errorBody.message);
  throw new CodedError(
    'invalid_response',
    `status ${response.status} came with an unexpected body`,
  );
}

/** Sends one JSON request, and rejects with the API's error code, `network_error`, `timeout` or `invalid_response`. */
export async function sendApiRequest<Result>(
  {apiUrl, token}: ApiConnection,
  request: ApiRequest,
): Promise<Result> {
  const {method = 'GET', body, timeoutMs = DEFAULT_TIMEOUT_MS} = request;
  const headers: Record<string, string> = {accept: 'application/json'};
  if (token !== null) headers.authorization = `Bearer ${token}`;
  if (body !== undefined) headers['content-type'] = 'application/json';

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(buildUrl(apiUrl, request), {
      method,
      headers,
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return (await readResponse(response)) as Result;
  } catch (error) {
    if (error instanceof CodedError) throw error;
    if (controller.signal.aborted)
      throw new CodedError(
        'timeout',
        `${method} request exceeded timeoutMs ${timeoutMs}`,
      );
    throw new CodedError(
      'network_error',
      `${method} request failed: ${String(error)}`,
    );
  } finally {
    clearTimeout(timer);
  }
}
