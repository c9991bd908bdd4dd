import type { ReactElement } from 'react';

import { useSalesSummary } from '@/api/leads/quote-hooks';
import { useErrorMessage } from '@/components/shared/error-message';
import { Banner } from '@/ui/feedback/banner';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

const HERO_HEIGHT = 130;
const MAX_DISPLAY_TEXT_LENGTH = 11;

export function SalesSummaryHero(): ReactElement {
  const { t, formatNumber, formatRoundedMoney } = useLocalizer();
  const getErrorMessage = useErrorMessage();
  const { data: summary, error, refetch } = useSalesSummary();

  if (!summary) {
    return error ? (
      <Banner
        tone="neutral"
        title={t('sales.home.sentOffers')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : (
      <SkeletonList heights={[HERO_HEIGHT]} />
    );
  }

  const total = formatRoundedMoney(summary.sent_gross_pln);
  const counts = [
    { key: 'sent', count: summary.sent_count, color: 'onHero' },
    { key: 'drafts', count: summary.draft_count, color: 'onHero' },
    { key: 'accepted', count: summary.accepted_this_month_count, color: 'onHeroSuccess' },
  ] as const;

  return (
    <Card color="hero" size="hero" gap={4}>
      <Text variant="caption" color="onHeroMuted">
        {t('sales.home.sentOffers')}
      </Text>
      <Text variant={total.length > MAX_DISPLAY_TEXT_LENGTH ? 'title' : 'display'} color="onHero">
        {total}
      </Text>
      <Row gap={18} wrap style={{ rowGap: 2 }}>
        {counts.map(({ key, count, color }) => (
          <Text key={key} variant="caption" color="onHeroMuted">
            <Text variant="captionStrong" color={color}>
              {formatNumber(count)}
            </Text>
            {` ${t(`sales.home.${key}`, { count })}`}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
