import { matchesLeadSearch, parseLeadSearch } from './lead-search';

const lead = { name: 'Ewa Nowak-Żak', phone: '600100200', city: 'Łódź' };

test.each(['', 'lodz', 'zak ewa', 'Nowak-Żak, Łódź', '0048600100200', '+48 600-1', '100 200'])(
  'finds the lead by "%s"',
  (search) => {
    expect(matchesLeadSearch(lead, search)).toBe(true);
  },
);

test.each(['ewa plock', '600100201'])('does not find the lead by "%s"', (search) => {
  expect(matchesLeadSearch(lead, search)).toBe(false);
});

test.each(['600 1', '+48 600-100-200', '(42) 600'])('reads "%s" as a phone number', (search) => {
  expect(parseLeadSearch(search)).toEqual({ name: '', phone: search });
});

test.each(['Nowak-Żak', 'Firma 24'])('reads "%s" as a name', (search) => {
  expect(parseLeadSearch(search)).toEqual({ name: search, phone: '' });
});
