import { z } from 'zod';

import type { components } from '@/api/schema';
import { parseJson } from '@/api/storage/parse-json';

export type ErrorCode = components['schemas']['ErrorCode'];

export type ApiErrorKind =
  /** No answer: the phone is offline or the server is unreachable. */
  | 'network'
  /** No answer in time, or 408. */
  | 'timeout'
  /** 401. */
  | 'unauthenticated'
  /** 429. */
  | 'rate_limited'
  /** 5xx. */
  | 'server'
  /** Any other 4xx: the same request would be refused again. */
  | 'refused';

type ApiErrorDetails = {
  code?: ErrorCode;
  fields?: Record<string, string> | null;
  retryAfterSeconds?: number;
  cause?: unknown;
};

/** The only error that a request throws. Branch on `kind` and `code`, never on `message`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** Null when the answer did not come from the API itself, such as a proxy's 502. */
  readonly code: ErrorCode | null;
  /** The dotted paths of the invalid fields. */
  readonly fieldNames: string[];
  readonly retryAfterSeconds: number | null;

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    { code, fields, retryAfterSeconds, cause }: ApiErrorDetails = {},
  ) {
    super(message, { cause });
    this.code = code ?? null;
    this.fieldNames = Object.keys(fields ?? {});
    this.retryAfterSeconds = retryAfterSeconds ?? null;
  }
}

const KIND_BY_STATUS: Record<number, ApiErrorKind> = {
  401: 'unauthenticated',
  408: 'timeout',
  429: 'rate_limited',
};

// A newer server may send a code that this release does not know, so any string is accepted.
const errorBodySchema = z.object({
  code: z.custom<ErrorCode>((code) => typeof code === 'string'),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

/** Builds the error for a response with a 4xx or 5xx `status`. */
export function buildResponseError(
  status: number,
  bodyText: string,
  retryAfterHeader: string | null,
): ApiError {
  const kind = KIND_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'refused');
  const body = parseJson(bodyText, errorBodySchema);

  return new ApiError(kind, `HTTP ${status}: ${body?.message ?? 'no error body'}`, {
    code: body?.code,
    fields: body?.fields,
    retryAfterSeconds: z.coerce.number().positive().safeParse(retryAfterHeader).data,
  });
}

/** Builds the error for a request that failed, or that its timeout aborted through `signal`. */
export function buildNoResponseError(
  requestLine: string,
  signal: AbortSignal,
  cause: unknown,
): ApiError {
  const kind = signal.aborted ? 'timeout' : 'network';

  return new ApiError(kind, `${requestLine} got no response (${kind})`, { cause });
}

export function isErrorKind(error: unknown, ...kinds: ApiErrorKind[]): error is ApiError {
  return error instanceof ApiError && kinds.includes(error.kind);
}

/** Whether the server may have applied the request although it failed. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isErrorKind(error, 'network', 'timeout', 'server');
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && error.code !== null && codes.includes(error.code);
}
