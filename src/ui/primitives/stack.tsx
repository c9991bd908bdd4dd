import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '@/ui/theme/tokens';

type StackProps = ViewProps & {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space along the parent's main axis. */
  fill?: boolean;
};

export function Column({
  gap = spacing.gap,
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
    />
  );
}

export function Row({
  align = 'center',
  wrap = false,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...stackProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
