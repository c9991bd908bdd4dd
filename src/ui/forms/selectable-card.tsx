import type { ReactElement, ReactNode } from 'react';

import { Touchable } from '@/ui/primitives/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

type SelectableCardProps = { isSelected: boolean; onPress: () => void; children: ReactNode };

/** One option of a radio group, outlined when selected. */
export function SelectableCard({
  isSelected,
  onPress,
  children,
}: SelectableCardProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: 10,
    padding: 13,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
}));
