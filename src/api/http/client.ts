import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/api/schema';

import { ApiError, buildNoResponseError, buildResponseError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

export type AccessTokenSource = {
  /** Calls `send` with the access token and, if it throws a 401, once more with a refreshed one. */
  withAccessToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result>;
};

type BufferedResponse = {
  status: number;
  headers: Headers;
  text: string;
};

/** Reads the whole body, so that the timeout also covers a connection that stalls halfway. */
async function fetchText(
  request: Request,
  headers: Headers,
  body: string,
): Promise<BufferedResponse> {
  const { method, url } = request;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

  try {
    const response = await fetch(url, {
      method,
      headers,
      body: body || undefined,
      signal: controller.signal,
    });

    return { status: response.status, headers: response.headers, text: await response.text() };
  } catch (cause) {
    throw buildNoResponseError(`${method} ${url}`, controller.signal, cause);
  } finally {
    clearTimeout(timer);
  }
}

async function sendRequest(
  request: Request,
  body: string,
  accessToken?: string,
): Promise<Response> {
  const requestHeaders = new Headers(request.headers);

  if (accessToken) {
    requestHeaders.set('Authorization', `Bearer ${accessToken}`);
  }

  const { status, headers, text } = await fetchText(request, requestHeaders, body);

  if (status >= 400) {
    throw buildResponseError(status, text, headers.get('Retry-After'));
  }

  // A 204 or 304 response must have a null body.
  return new Response(text || null, { status, headers });
}

/** Creates a JSON client whose requests throw an `ApiError` on any failure. */
export function createApiClient(apiUrl: string, tokens?: AccessTokenSource): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: async (request) => {
      const body = await request.text();

      return tokens
        ? tokens.withAccessToken((accessToken) => sendRequest(request, body, accessToken))
        : sendRequest(request, body);
    },
  });
}

/** Returns the body of a response that must have one: `await readData(client.GET('/me'))`. */
export async function readData<Data>(
  request: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await request.catch((cause: unknown) => {
    // A gateway's maintenance page can come with status 200.
    throw cause instanceof SyntaxError
      ? new ApiError('server', 'Response body is not JSON', { cause })
      : cause;
  });

  if (data === undefined) {
    throw new ApiError('server', `HTTP ${response.status} response has no body`);
  }

  return data;
}
