import { z } from 'zod';

const LOCAL_NETWORK_HOST =
  /^(localhost|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

// Plain HTTP is for a development build that talks to a computer on the same network.
const apiUrlSchema = z.union([
  z.url({ protocol: /^https$/ }),
  z.url({ protocol: /^http$/, hostname: LOCAL_NETWORK_HOST }),
]);

/** Validates the API's base URL and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  const result = apiUrlSchema.safeParse(value);

  if (!result.success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an absolute https URL, or an http URL with a private IPv4 address, received "${value}"`,
    );
  }

  return result.data.replace(/\/+$/, '');
}
