import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { useColors } from '@/ui/theme/theme';
import { radii, type ColorName } from '@/ui/theme/tokens';

const PLOT_HEIGHT = 120;
const MONTH_ENTRY_DELAY_MS = 25;

type Series = { label: string; totalText: string; color: ColorName; values: number[] };

type MonthlyChartProps = { series: Series[]; monthLabels: string[]; description: string };

/** One group of bars a month, under a legend that gives each series' total. */
export function MonthlyChart({
  series,
  monthLabels,
  description,
}: MonthlyChartProps): ReactElement {
  const colors = useColors();
  const maxValue = Math.max(1, ...series.flatMap(({ values }) => values));

  return (
    <Column accessible role="img" aria-label={description}>
      <Row gap={24} wrap>
        {series.map(({ label, totalText, color }) => (
          <Column key={label} gap={0}>
            <Row gap={6}>
              <View
                style={{
                  width: 10,
                  height: 10,
                  borderRadius: radii.round,
                  backgroundColor: colors[color],
                }}
              />
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
            </Row>
            <Text variant="bodyStrong">{totalText}</Text>
          </Column>
        ))}
      </Row>
      <Row gap={0}>
        {monthLabels.map((monthLabel, monthIndex) => (
          <Column key={monthIndex} gap={6} fill>
            <Row gap={1} align="flex-end" style={{ height: PLOT_HEIGHT, paddingHorizontal: 3 }}>
              {series.map(({ label, color, values }) => (
                <Animated.View
                  key={label}
                  entering={FadeIn.delay(monthIndex * MONTH_ENTRY_DELAY_MS)}
                  style={{
                    flex: 1,
                    height: ((values[monthIndex] ?? 0) / maxValue) * PLOT_HEIGHT,
                    borderRadius: 3,
                    backgroundColor: colors[color],
                  }}
                />
              ))}
            </Row>
            <Text variant="tab" color="textMuted" align="center" maxFontSizeMultiplier={1}>
              {monthLabel}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
