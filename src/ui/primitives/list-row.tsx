import type { ReactElement, ReactNode } from 'react';

import { sizes, type ColorName } from '@/ui/theme/tokens';
import { useShouldStack } from '@/ui/theme/use-should-stack';

import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** A price or a badge. Where it would squeeze the title into a strip, it moves under it. */
  value?: ReactNode;
  /** An icon or a switch. A pressable row without it or a `value` shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const isValueBelow = useShouldStack();

  const content = (
    <Row style={{ minHeight: sizes.touchTarget }}>
      {leading}
      <Column gap={0} fill>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {isValueBelow && value ? <Row style={{ paddingTop: 2 }}>{value}</Row> : null}
      </Column>
      {!isValueBelow && value}
      {trailing ?? (onPress && !value && <Icon name="chevron-right" color="textMuted" />)}
    </Row>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
