import type { ReactElement } from 'react';

import { describeRejection, describeSubsidyTerms } from '@/components/quotes/texts/subsidies';
import type { QuoteSnapshot } from '@/core/quotes/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

// The icon's width and the gap after it.
const CONDITIONS_INDENT = 34;

export function SubsidiesSection({ snapshot }: { snapshot: QuoteSnapshot }): ReactElement {
  const localizer = useLocalizer();
  const { t, language, formatMoney } = localizer;
  const { subsidies, rejected_subsidies: rejections } = snapshot;

  return (
    <Section title={t('result.subsidies.title')}>
      <ListCard>
        {subsidies.map((subsidy) => (
          <Column key={subsidy.program_id} gap={6}>
            <ListRow
              leading={<Icon name="check-circle" color="success" />}
              title={subsidy.name}
              subtitle={describeSubsidyTerms(subsidy, localizer)}
              value={
                <Text variant="bodyStrong" color="success">
                  {formatMoney(-subsidy.amount_pln)}
                </Text>
              }
            />
            {subsidy.conditions && (
              <Text variant="caption" color="textMuted" style={{ paddingLeft: CONDITIONS_INDENT }}>
                {subsidy.conditions[language]}
              </Text>
            )}
          </Column>
        ))}
        {rejections.map((rejection) => (
          <ListRow
            key={rejection.program_id}
            leading={<Icon name="minus-circle-outline" color="textMuted" />}
            title={rejection.name}
            titleColor="textMuted"
            subtitle={describeRejection(rejection, localizer)}
          />
        ))}
        {subsidies.length + rejections.length === 0 && (
          <Text color="textMuted">{t('result.subsidies.none')}</Text>
        )}
      </ListCard>
    </Section>
  );
}
