import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/ui/primitives/button';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

const MIN_REGULAR_HEIGHT = 640;
const MAX_TEXT_WIDTH = 300;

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
  const { height, fontScale } = useWindowDimensions();
  // On a short screen, the full layout pushes the button under the tab bar.
  const isShort = height < MIN_REGULAR_HEIGHT;
  const isDense = isCompact || isShort;

  return (
    <Column
      align="center"
      gap={isDense ? 12 : 20}
      style={{ paddingTop: isDense ? 8 : 32, paddingBottom: 16 }}
    >
      {!(isCompact && isShort) && picture}
      <Column align="center" gap={4} style={{ maxWidth: MAX_TEXT_WIDTH * fontScale }}>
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
