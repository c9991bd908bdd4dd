import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { sizes } from '@/ui/theme/tokens';

type SectionProps = {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
};

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap={2}>
      <Row style={styles.header}>
        <Text role="heading" variant="heading" fill>
          {title}
        </Text>
        {action && (
          <Touchable
            aria-label={`${action.label}: ${title}`}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="captionStrong" color="success">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
