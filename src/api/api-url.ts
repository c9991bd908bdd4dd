import { z } from 'zod';

type Protocol = 'http' | 'https';

/** Validates the API's base URL and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined, protocols: Protocol[] = ['https']): string {
  const result = z.url({ protocol: new RegExp(`^(${protocols.join('|')})$`) }).safeParse(value);

  if (!result.success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an absolute ${protocols.join(' or ')} URL, received "${value}"`,
    );
  }

  return result.data.replace(/\/+$/, '');
}
