import type { ReactElement, ReactNode } from 'react';

import { sizes, type ColorName } from '@/ui/theme/tokens';
import { useIsLargeText } from '@/ui/theme/use-is-large-text';

import { Icon } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Static content only. A pressable row without it shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  // A wide value or badge moves under the title, which it would otherwise squeeze into a strip.
  const isLargeText = useIsLargeText();

  const content = (
    <Row wrap={isLargeText} style={{ minHeight: sizes.touchTarget }}>
      {leading}
      <Column gap={0} fill style={isLargeText && { minWidth: '50%' }}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textMuted" />)}
    </Row>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
