import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefreshAll } from '@/api/use-refresh-all';
import { LatestArticlesSection } from '@/components/knowledge/latest-articles-section';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { CalculatorTiles, openCalculator } from '@/components/quotes/calculator-tiles';
import { RecentQuotesSection } from '@/components/quotes/recent-quotes-section';
import { PointsCard } from '@/components/rewards/points-card';
import { ActiveTickets } from '@/components/tickets/active-tickets';
import { useNow } from '@/ui/i18n/now';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';

import { HomeTitle } from './home-title';

const EVENING_START_HOUR = 18;
const MORNING_START_HOUR = 5;

function getPartOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function CustomerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const refreshAll = useRefreshAll();

  return (
    <Screen onRefresh={refreshAll}>
      <HomeTitle eyebrow={t(`shell.greeting.${getPartOfDay(now.getHours())}`)} />
      <OfflineBanner />
      <ActiveTickets />
      <Section title={t('quotes.getQuote')}>
        <CalculatorTiles onSelect={openCalculator} />
      </Section>
      <PointsCard />
      <RecentQuotesSection />
      <LatestArticlesSection />
    </Screen>
  );
}
