import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '@/ui/primitives/stack';
import { ValueRow } from '@/ui/primitives/value-row';
import { useColors } from '@/ui/theme/theme';
import { radii, type ColorName } from '@/ui/theme/tokens';

type ComparisonBar = { label: string; value: number; valueText: string; color: ColorName };

/** Labelled horizontal bars, scaled to the largest value. */
export function ComparisonBars({ bars }: { bars: ComparisonBar[] }): ReactElement {
  const colors = useColors();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));

  return (
    <Column>
      {bars.map((bar) => (
        <Column key={bar.label} gap={4}>
          <ValueRow label={bar.label} value={bar.valueText} />
          <View
            style={{
              width: `${(100 * bar.value) / maxValue}%`,
              minWidth: 10,
              height: 10,
              borderRadius: radii.round,
              backgroundColor: colors[bar.color],
            }}
          />
        </Column>
      ))}
    </Column>
  );
}
