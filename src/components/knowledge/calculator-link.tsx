import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openCalculator } from '@/components/quotes/calculator-tiles';
import type { QuoteType } from '@/core/quotes/types';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

export function CalculatorLink({ type }: { type: QuoteType }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card color="hero" size="hero">
      <Column gap={2}>
        <Text role="heading" variant="heading" color="onHero">
          {t('knowledge.calculator.title')}
        </Text>
        <Text color="onHeroMuted">{t('knowledge.calculator.message')}</Text>
      </Column>
      <Button
        label={t(`knowledge.calculator.action.${type}`)}
        variant="accent"
        onPress={() => openCalculator(type)}
      />
    </Card>
  );
}
