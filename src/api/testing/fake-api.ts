import type { ErrorCode } from '@/api/http/api-error';

export type ReceivedRequest = {
  /** The method and path, such as `GET /quotes`. */
  route: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
};

/** Returns a `Response`, or a value to send as JSON. Throwing stands for a lost connection. */
type Handler = (request: ReceivedRequest) => unknown;

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  headers?: Record<string, string>,
): Response {
  return new Response(JSON.stringify({ code, message: code }), { status, headers });
}

/** Replaces the global `fetch`. A route without a handler answers 404. */
export class FakeApi {
  isReachable = true;

  private readonly handlers = new Map<string, Handler>();
  private readonly requests: ReceivedRequest[] = [];

  constructor() {
    globalThis.fetch = (url, init = {}) => this.handleFetch(new URL(String(url)), init);
  }

  setHandler(route: string, handler: Handler): void {
    this.handlers.set(route, handler);
  }

  getRequests(route: string): ReceivedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  private async handleFetch(url: URL, { method, headers, body }: RequestInit): Promise<Response> {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }

    const request: ReceivedRequest = {
      route: `${method} ${url.pathname}`,
      query: url.searchParams,
      headers: new Headers(headers),
      body: typeof body === 'string' ? JSON.parse(body) : undefined,
    };
    const handler =
      this.handlers.get(request.route) ?? (() => buildErrorResponse(404, 'not_found'));

    this.requests.push(request);

    const result = await handler(request);

    if (result instanceof Response) {
      return result;
    }

    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  }
}
