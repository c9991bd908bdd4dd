import { parseApiUrl } from './api-url';

test('removes the trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/v1/')).toBe('https://api.example.com/v1');
});

test.each([
  undefined,
  '',
  'api.example.com',
  'http://api.example.com',
  'http://203.0.113.7',
  'http://192.168.1.20.example.com',
])('rejects %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an absolute https URL');
});

test('accepts plain HTTP on the local network', () => {
  expect(parseApiUrl('http://192.168.1.20:8000')).toBe('http://192.168.1.20:8000');
});
