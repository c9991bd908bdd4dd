import { listIncomeTiers } from '@/core/subsidies/income-tiers';
import { STARTER_CATALOG, TODAY } from '@/core/testing/catalog';

test('lists each funded tier once with its limit, share and cap', () => {
  expect(listIncomeTiers(STARTER_CATALOG, TODAY)).toMatchObject([
    {
      tier: 'basic',
      percent: 40,
      capPln: 14_080,
      incomeLimit: { en: expect.stringContaining('135,000') },
    },
    { tier: 'raised', percent: 70, capPln: 24_640 },
    { tier: 'highest', percent: 100, capPln: 35_200 },
  ]);
});

test('shows a modernised house the terms that it gets in the highest tier', () => {
  const tiers = listIncomeTiers(STARTER_CATALOG, TODAY, 'modernised');

  expect(tiers[2]).toMatchObject({ tier: 'highest', percent: 70, capPln: 24_640 });
});

test('lists no tier after the programme has ended', () => {
  expect(listIncomeTiers(STARTER_CATALOG, '2031-01-01')).toEqual([]);
});
