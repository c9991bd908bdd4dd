import { ApiError, buildResponseError } from '@/api/http/api-error';
import { localizers } from '@/ui/i18n/localizer';

import { translateError } from './error-message';

const { en, pl } = localizers;

test('translates the code and not the technical message', () => {
  const error = new ApiError('refused', 'HTTP 409', { code: 'email_taken' });

  expect(translateError(pl.t, error)).toBe('Konto z\u00A0tym adresem już istnieje. Zaloguj się.');
});

test('rounds the wait after a rate limit up to whole minutes', () => {
  expect(translateError(pl.t, buildResponseError(429, '', '61'))).toBe(
    'Zbyt wiele prób. Spróbuj ponownie za 2\u00A0minuty.',
  );
});

test("explains a proxy's 502 as a brief outage", () => {
  expect(translateError(en.t, buildResponseError(502, '<html>', null))).toBe(
    'Promyk is briefly unavailable. Try again in a moment.',
  );
});

test('never shows a code that only a newer server knows', () => {
  const error = buildResponseError(409, '{"code": "future_code", "message": ""}', null);

  expect(translateError(en.t, error)).toBe('Something went wrong. Try again.');
});
