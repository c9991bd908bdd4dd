import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/ui/primitives/icon';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { createStyles } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

const ACTION_WIDTH = 96;

type SwipeToDeleteProps = { onDelete: () => void; children: ReactNode };

/** In a recycling list, key it by the row's ID so that no other row inherits its offset. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ReanimatedSwipeable
      rightThreshold={ACTION_WIDTH * 0.75}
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
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    width: ACTION_WIDTH,
    marginLeft: 8,
    borderRadius: radii.card,
    backgroundColor: colors.dangerTint,
  },
}));
