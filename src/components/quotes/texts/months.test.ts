import { localizers } from '@/ui/i18n/localizer';

import { listMonthLabels } from './months';

test.each(['pl', 'en'] as const)('labels all twelve months in %s', (language) => {
  expect(listMonthLabels(localizers[language].t)).toHaveLength(12);
});
