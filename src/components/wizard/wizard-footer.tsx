import type { ReactElement } from 'react';

import { formatSize } from '@/components/quotes/texts/summary';
import type { QuoteSnapshot, QuoteType } from '@/core/quotes/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Button } from '@/ui/primitives/button';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

type WizardFooterProps = {
  type: QuoteType;
  sizeW: number | null;
  snapshot: QuoteSnapshot | null;
  /** Set on the final step, where the running figure becomes the price. */
  finishLabel?: string;
  disabled: boolean;
  onPress: () => unknown;
};

export function WizardFooter({
  type,
  sizeW,
  snapshot,
  finishLabel,
  disabled,
  onPress,
}: WizardFooterProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatRoundedMoney } = localizer;

  function describeFigure(): { label: string; value: string } {
    if (finishLabel && snapshot && !snapshot.individual_design_reason) {
      return {
        label: t(snapshot.subsidy_pln > 0 ? 'wizard.priceAfterSubsidy' : 'wizard.price'),
        value: formatRoundedMoney(snapshot.net_pln),
      };
    }
    return {
      label: t(`wizard.size.${type}`),
      value: sizeW ? formatSize(type, sizeW, localizer) : '–',
    };
  }

  const { label, value } = describeFigure();

  return (
    <Row>
      <Column accessible role="status" gap={0} fill>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Text variant="figure" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </Column>
      <Column style={{ minWidth: '48%', maxWidth: '60%' }}>
        <Button
          label={finishLabel ?? t('common.next')}
          trailingIcon={finishLabel ? undefined : 'arrow-right'}
          disabled={disabled}
          onPress={onPress}
        />
      </Column>
    </Row>
  );
}
