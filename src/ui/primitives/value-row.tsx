import type { ReactElement } from 'react';

import type { ColorName } from '@/ui/theme/tokens';
import { useIsLargeText } from '@/ui/theme/use-is-large-text';

import { Column, Row } from './stack';
import { Text } from './text';

type ValueRowProps = {
  label: string;
  value: string;
  caption?: string;
  valueColor?: ColorName;
  isTotal?: boolean;
};

/** A line of a table: a label on the left and its value on the right, or below large text. */
export function ValueRow({
  label,
  value,
  caption,
  valueColor,
  isTotal = false,
}: ValueRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  const description = (
    <>
      <Text variant={isTotal ? 'bodyStrong' : 'body'}>{label}</Text>
      {caption ? (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </>
  );

  if (isLargeText) {
    return (
      <Column accessible gap={0}>
        {description}
        <Text variant="bodyStrong" color={valueColor} align="right">
          {value}
        </Text>
      </Column>
    );
  }

  return (
    <Row accessible align="flex-start">
      <Column gap={0} fill>
        {description}
      </Column>
      <Text variant="bodyStrong" color={valueColor} align="right" style={{ maxWidth: '60%' }}>
        {value}
      </Text>
    </Row>
  );
}
