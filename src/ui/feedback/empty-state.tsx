import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/ui/primitives/button';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

type EmptyStateProps = {
  /** An `IllustrationTile`, or an `IconTile` where no illustration fits. */
  picture: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => unknown };
  /** For a screen that has other content above it. */
  isCompact?: boolean;
};

export function EmptyState({
  picture,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <Column
      align="center"
      gap={isCompact ? 12 : 20}
      style={{ paddingTop: isCompact ? 8 : 32, paddingBottom: 16 }}
    >
      {picture}
      <Column align="center" gap={4} style={{ maxWidth: 300 }}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column style={{ minWidth: 240 }}>
          <Button label={action.label} onPress={action.onPress} />
        </Column>
      )}
    </Column>
  );
}
