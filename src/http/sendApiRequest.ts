import {gzipSync, strToU8} from 'fflate';
import {apiErrorBodySchema} from '@stublight/domain/apiErrors';
import {CodedError} from '@stublight/domain/CodedError';
import {retryWhileRateLimited, type HttpOutcome} from './retryWhileRateLimited';

const DEFAULT_TIMEOUT_MS = 20_000;
/** A shorter body takes only a few packets as it is. */
const MIN_COMPRESSED_LENGTH = 4_000;

export interface ApiConnection {
  apiUrl: string;
  token: string | null;
}

export interface ApiRequest {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** Only `/sync/push` accepts a compressed body. */
  isCompressed?: boolean;
  timeoutMs?: number;
}

interface ApiResponse extends HttpOutcome {
  /** Undefined unless the response is JSON. */
  body: unknown;
}

function buildUrl(apiUrl: string, {path, query = {}}: ApiRequest): string {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return parameters.length === 0
    ? apiUrl + path
    : `${apiUrl}${path}?${parameters.join('&')}`;
}

function encodeBody({body, isCompressed}: ApiRequest): {
  content?: string | Uint8Array<ArrayBuffer>;
  headers: Record<string, string>;
} {
  if (body === undefined) return {headers: {}};
  const json = JSON.stringify(body);
  const headers = {'content-type': 'application/json'};
  if (!isCompressed || json.length < MIN_COMPRESSED_LENGTH)
    return {content: json, headers};
  return {
    content: gzipSync(strToU8(json), {level: 1}),
    headers: {...headers, 'content-encoding': 'gzip'},
  };
}

async function fetchResponse(
  {apiUrl, token}: ApiConnection,
  request: ApiRequest,
): Promise<ApiResponse> {
  const {method = 'GET', timeoutMs = DEFAULT_TIMEOUT_MS} = request;
  const {content, headers} = encodeBody(request);
  headers.accept = 'application/json';
  if (token !== null) headers.authorization = `Bearer ${token}`;

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(buildUrl(apiUrl, request), {
      method,
      headers,
      body: content,
      signal: controller.signal,
    });
    const isJson = response.headers
      .get('content-type')
      ?.includes('application/json');
    return {
      status: response.status,
      retryAfter: response.headers.get('retry-after'),
      body: isJson ? await response.json() : undefined,
    };
  } catch (error) {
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

/** Returns a successful response's JSON `body`, and throws any other as a `CodedError`. */
export function unwrapResponse<Result>(status: number, body: unknown): Result {
  if (status === 204) return null as Result;
  if (status < 300 && body !== undefined) return body as Result;

  const {data: errorBody} = apiErrorBodySchema.safeParse(body);
  if (errorBody)
    throw new CodedError(
      errorBody.subcode ?? errorBody.code,
      errorBody.message,
    );
  throw new CodedError(
    'invalid_response',
    `status ${status} came with an unexpected body`,
  );
}

/** Sends one JSON request, and rejects with the API's error code, `network_error`, `timeout` or `invalid_response`. */
export async function sendApiRequest<Result>(
  connection: ApiConnection,
  request: ApiRequest,
): Promise<Result> {
  const {status, body} = await retryWhileRateLimited(() =>
    fetchResponse(connection, request),
  );
  return unwrapResponse(status, body);
}
