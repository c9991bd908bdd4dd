import type { ReactElement, ReactNode } from 'react';

import { SelectableCard } from '@/ui/forms/selectable-card';
import { Badge } from '@/ui/primitives/badge';
import { Divider } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import type { Tone } from '@/ui/theme/tokens';

export type OptionBadge = { label: string; tone: Tone };

type OptionCardProps = {
  picture: ReactNode;
  brand: string;
  name: string;
  badges: OptionBadge[];
  figures: string[];
  price: string;
  isSelected: boolean;
  onPress: () => void;
};

/** One piece of equipment to choose, with its key figures and price. */
export function OptionCard({
  picture,
  brand,
  name,
  badges,
  figures,
  price,
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  return (
    <SelectableCard isSelected={isSelected} onPress={onPress}>
      <Row>
        {picture}
        <Column gap={0} fill>
          <Text variant="caption" color="textMuted">
            {brand}
          </Text>
          <Text variant="bodyStrong">{name}</Text>
          {badges.length > 0 && (
            <Row gap={4} wrap style={{ paddingTop: 4 }}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </Column>
        {isSelected && <Icon name="check-circle" color="primary" />}
      </Row>
      <Divider />
      <Row>
        <Row wrap fill style={{ rowGap: 2, columnGap: 16 }}>
          {figures.map((figure) => (
            <Text key={figure} variant="caption" color="textMuted">
              {figure}
            </Text>
          ))}
        </Row>
        <Text variant="bodyStrong">{price}</Text>
      </Row>
    </SelectableCard>
  );
}
