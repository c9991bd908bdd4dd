import { normalizePhone } from '@/core/input/phone';

test.each([
  '+48 600-000-001',
  '0048600000001',
  '48 600 000 001',
  '(+48) 600 000 001',
  ' 600 000 001 ',
  '600\u00a0000\u00a0001',
  '600.000.001',
])('normalizes %j to nine digits', (text) => {
  expect(normalizePhone(text)).toBe('600000001');
});

test.each(['480000001', '481234567', '486000000'])(
  'keeps the nine-digit number %s that starts like the calling code',
  (text) => {
    expect(normalizePhone(text)).toBe(text);
  },
);

test.each(['', '60000000', '6000000012', '+49 600 000 001', '600 000 00a', '600000001 ext. 2'])(
  'rejects %j',
  (text) => {
    expect(normalizePhone(text)).toBeNull();
  },
);
