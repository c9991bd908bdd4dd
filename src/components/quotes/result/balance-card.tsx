import type { ReactElement } from 'react';

import { describeBalance } from '@/components/quotes/texts/balance';
import type { QuoteSnapshot } from '@/core/quotes/types';
import { BalanceChart } from '@/ui/charts/balance-chart';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

export function BalanceCard({ snapshot }: { snapshot: QuoteSnapshot }): ReactElement | null {
  const localizer = useLocalizer();
  const balance = describeBalance(snapshot, localizer);
  if (!balance) return null;

  const { finalBalancePln, finalBalanceText, ...chart } = balance;

  return (
    <Card>
      <Row>
        <Text role="heading" variant="bodyStrong" fill>
          {localizer.t('result.balance.title')}
        </Text>
        <Text variant="captionStrong" color={finalBalancePln >= 0 ? 'success' : 'textMuted'}>
          {finalBalanceText}
        </Text>
      </Row>
      <BalanceChart {...chart} />
    </Card>
  );
}
