import type { ReactElement } from 'react';

import {
  describeAnnualFigure,
  describePayback,
  type KeyFigure,
} from '@/components/quotes/texts/key-figures';
import type { QuoteSnapshot } from '@/core/quotes/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Grid } from '@/ui/primitives/grid';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { createStyles } from '@/ui/theme/theme';
import { radii, spacing } from '@/ui/theme/tokens';

const MAX_LARGE_VALUE_LENGTH = 10;

export function KeyFigures({ snapshot }: { snapshot: QuoteSnapshot }): ReactElement {
  const localizer = useLocalizer();

  return (
    <Grid>
      <KeyFigureCard {...describeAnnualFigure(snapshot, localizer)} />
      <KeyFigureCard {...describePayback(snapshot, localizer)} />
    </Grid>
  );
}

function KeyFigureCard({ label, value, caption, color }: KeyFigure): ReactElement {
  const styles = useStyles();

  return (
    <Column accessible gap={0} style={styles.card}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'figure'} color={color}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    padding: spacing.card,
    paddingRight: 8,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
