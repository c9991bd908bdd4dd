import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Badge } from '@/ui/primitives/badge';
import { Card } from '@/ui/primitives/card';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

type RecordCardProps = {
  picture: ReactNode;
  title: string;
  caption: string;
  /** A price or a cost. */
  figure?: string;
  badge?: ComponentProps<typeof Badge>;
  onPress?: () => void;
};

export function RecordCard({
  picture,
  title,
  caption,
  figure,
  badge,
  onPress,
}: RecordCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row>
        {picture}
        <Column gap={2} fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          {(figure ?? badge) !== undefined && (
            <Row gap={6} justify="space-between" wrap style={{ paddingTop: 2 }}>
              {figure !== undefined && <Text variant="label">{figure}</Text>}
              {badge && <Badge {...badge} />}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
