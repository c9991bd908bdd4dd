import type { ReactElement } from 'react';

import { useRefreshAll } from '@/api/use-refresh-all';
import { HomeTitle } from '@/components/home/home-title';
import { LatestArticlesSection } from '@/components/knowledge/latest-articles-section';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { RecentQuotesSection } from '@/components/quotes/recent-quotes-section';
import { useLocalizer } from '@/ui/i18n/localizer';
import { useNow } from '@/ui/i18n/now';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';

import { CalculatorShortcuts } from './calculator-shortcuts';
import { FeaturedLeadsSection } from './featured-leads-section';
import { SalesSummaryHero } from './sales-summary-hero';

export function SalesHomeScreen(): ReactElement {
  const { t, formatWeekdayDate } = useLocalizer();
  const now = useNow();
  const refreshAll = useRefreshAll();

  return (
    <Screen onRefresh={refreshAll}>
      <HomeTitle eyebrow={formatWeekdayDate(now)} />
      <OfflineBanner />
      <SalesSummaryHero />
      <Section title={t('quotes.list.new')}>
        <CalculatorShortcuts />
      </Section>
      <RecentQuotesSection />
      <FeaturedLeadsSection />
      <LatestArticlesSection />
    </Screen>
  );
}
