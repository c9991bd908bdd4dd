import type { TFunction } from 'i18next';
import { useCallback } from 'react';

import { ApiError, type ErrorCode } from '@/api/http/api-error';
import { useLocalizer } from '@/ui/i18n/localizer';

/** Translates a server error code. A code that only a newer server knows gets the general text. */
export function translateErrorCode(t: TFunction, code: string | null): string {
  // This annotation fails to compile while any ErrorCode lacks a text.
  const messages: Record<ErrorCode, string> = t('errors.codes', { returnObjects: true });

  return Object.entries(messages).find(([key]) => key === code)?.[1] ?? t('errors.unexpected');
}

export function translateError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('errors.unexpected');
  }

  if (error.kind === 'network' || error.kind === 'timeout') {
    return t(`errors.${error.kind}`);
  }

  if (error.kind === 'rate_limited' && error.retryAfterSeconds !== null) {
    return t('errors.retryInMinutes', { count: Math.ceil(error.retryAfterSeconds / 60) });
  }

  // A proxy's 502 or 503 carries no code.
  const fallbackCode = error.kind === 'server' ? 'service_unavailable' : null;

  return translateErrorCode(t, error.code ?? fallbackCode);
}

/** Returns a function that explains any caught error in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useLocalizer();

  return useCallback((error) => translateError(t, error), [t]);
}
