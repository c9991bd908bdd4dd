import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/primitives/icon-button';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap={4}>
      <Text variant="label" fill>
        {label}
      </Text>
      <IconButton
        icon="minus"
        accessibilityLabel={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="figure"
        align="center"
        accessibilityLiveRegion="polite"
        isTabular
        style={{ minWidth: 36 }}
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        accessibilityLabel={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
