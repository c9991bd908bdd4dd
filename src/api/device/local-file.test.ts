import { replaceExtension, toSafeFileName } from './local-file';

test.each([
  ['Protokół odbioru – Żółć.pdf', 'Protokół odbioru – Żółć.pdf'],
  ['Oferta 12/2027 <Syn> "A".pdf', 'Oferta 12_2027 _Syn_ _A_.pdf'],
  ['../../tokens', '_.._tokens'],
  ['..', 'file'],
  ['', 'file'],
])('makes %p the safe file name %p', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});

test('shortens a long name and keeps its extension', () => {
  expect(toSafeFileName(`${'ż'.repeat(300)}.pdf`)).toBe(`${'ż'.repeat(60)}.pdf`);
});

test('replaces only the last extension', () => {
  expect(replaceExtension('IMG.0042.HEIC', 'jpg')).toBe('IMG.0042.jpg');
});
