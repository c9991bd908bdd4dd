import { selectFeaturedLeads } from './featured-leads';

const NOW = new Date('2027-01-20T12:00:00Z');

function buildLeads(ids: string[], overrides = {}) {
  return ids.map((id) => ({
    id,
    is_awaiting_contact: false,
    updated_at: '2027-01-19T12:00:00Z',
    ...overrides,
  }));
}

function selectIds(leads: ReturnType<typeof buildLeads>) {
  return selectFeaturedLeads(leads, NOW).map((lead) => lead.id);
}

test('puts a recent contact request before newer leads', () => {
  const request = buildLeads(['request'], { is_awaiting_contact: true });

  expect(selectIds([...buildLeads(['a', 'b', 'c']), ...request])).toEqual(['request', 'a', 'b']);
});

test('shows every recent contact request', () => {
  const requests = buildLeads(['a', 'b', 'c', 'd'], { is_awaiting_contact: true });

  expect(selectIds([...buildLeads(['lead']), ...requests])).toEqual(['a', 'b', 'c', 'd']);
});

test('gives no priority to a contact request after 14 days', () => {
  const request = buildLeads(['request'], {
    is_awaiting_contact: true,
    updated_at: '2027-01-06T12:00:00Z',
  });

  expect(selectIds([...buildLeads(['a', 'b', 'c']), ...request])).toEqual(['a', 'b', 'c']);
});
