import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/ui/primitives/stack';
import { useColors } from '@/ui/theme/theme';
import { radii, type ColorName } from '@/ui/theme/tokens';

/** One bar split into the parts of a whole. Decorative: the labels beside it give the values. */
export function ShareBar({
  parts,
}: {
  parts: { value: number; color: ColorName }[];
}): ReactElement {
  const colors = useColors();

  return (
    <Row aria-hidden gap={3}>
      {parts
        .filter((part) => part.value > 0)
        .map(({ value, color }) => (
          <View
            key={color}
            style={{
              flex: value,
              minWidth: 10,
              height: 10,
              borderRadius: radii.round,
              backgroundColor: colors[color],
            }}
          />
        ))}
    </Row>
  );
}
