import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/ui/primitives/icon';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radii, spacing } from '@/ui/theme/tokens';

const ACTION_WIDTH = 96;

type DeletableCardProps = { onPress: () => void; onDelete?: () => void; children: ReactNode };

/**
 * A list card that a swipe to the left, or a screen reader's action, deletes. In a recycling list,
 * key it by the row's ID so that no other row inherits its offset.
 */
export function DeletableCard({ onPress, onDelete, children }: DeletableCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Lifting the finger at the end of a swipe must not count as a tap.
  const hasSwipedRef = useRef(false);

  return (
    <ReanimatedSwipeable
      enabled={onDelete !== undefined}
      rightThreshold={ACTION_WIDTH * 0.75}
      onSwipeableOpenStartDrag={() => (hasSwipedRef.current = true)}
      onSwipeableClose={() => (hasSwipedRef.current = false)}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <Column aria-hidden gap={2} align="center" justify="center" style={styles.action}>
          <Icon name="trash-can-outline" color="danger" />
          <Text variant="badge" color="danger">
            {t('common.delete')}
          </Text>
        </Column>
      )}
    >
      <Touchable
        onPress={() => !hasSwipedRef.current && onPress()}
        accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete?.()
        }
        style={styles.card}
      >
        {children}
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: spacing.card, borderRadius: radii.card, backgroundColor: colors.surface },
  action: {
    width: ACTION_WIDTH,
    marginLeft: 8,
    borderRadius: radii.card,
    backgroundColor: colors.dangerTint,
  },
}));
