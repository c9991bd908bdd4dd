import { localizers } from './localizer';

const { pl, en } = localizers;

test('groups money by language and binds it to the currency', () => {
  expect([pl.formatMoney(35_820), en.formatMoney(35_820)]).toEqual([
    '35\u00A0820\u00A0zł',
    '35,820\u00A0zł',
  ]);
});

test('shows two decimals when an amount has grosze', () => {
  expect(pl.formatMoney(120.5)).toBe('120,50\u00A0zł');
});

test('writes a negative amount with a minus sign', () => {
  expect(en.formatMoney(-14_080)).toBe('\u221214,080\u00A0zł');
});

test('drops the sign of an amount that rounds to zero', () => {
  expect(en.formatRoundedMoney(-0.2)).toBe('0\u00A0zł');
});

test('shows whole kilowatts with one decimal', () => {
  expect(en.formatPower(12_000)).toBe('12.0\u00A0kW');
});

test('keeps the day of a calendar date', () => {
  expect(pl.formatDate('2026-12-31')).toBe('31 grudnia 2026');
});

test('counts days in Warsaw time', () => {
  const now = new Date('2027-01-10T10:00:00Z');

  expect(en.formatDayTime('2027-01-09T23:30:00Z', now)).toBe('Today, 00:30');
});

test('recognises yesterday just after a 23-hour day', () => {
  const now = new Date('2027-03-29T00:30:00+02:00');

  expect(en.formatDay('2027-03-28', now)).toBe('Yesterday');
});

test('names the year of a day in another year', () => {
  expect(en.formatDay('2026-05-14', new Date('2027-01-10T10:00:00Z'))).toBe('14 May 2026');
});

test('shows elapsed time in its largest whole unit', () => {
  const now = new Date('2027-01-10T10:00:00Z');

  expect(pl.formatElapsed('2027-01-08T09:00:00Z', now)).toBe('2\u00A0dni temu');
});
