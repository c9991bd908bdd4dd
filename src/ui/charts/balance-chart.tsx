import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { createStyles } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

import { calculateBarLayout } from './bar-layout';

const PLOT_HEIGHT = 116;
const BAR_ENTRY_DELAY_MS = 15;

type BalanceChartProps = {
  values: number[];
  /** A callout that points at the bar with this index. */
  marker?: { index: number; label: string };
  axisLabels: string[];
  /** The text alternative. */
  description: string;
};

/** Bars that hang below a zero line while negative and rise above it once positive. */
export function BalanceChart({
  values,
  marker,
  axisLabels,
  description,
}: BalanceChartProps): ReactElement {
  const styles = useStyles();
  const { bars, baselineY } = calculateBarLayout(values, PLOT_HEIGHT);

  return (
    <Column accessible role="img" aria-label={description} gap={0}>
      {marker && (
        <Row gap={0}>
          <View style={{ flex: marker.index + 0.5 }} />
          <View style={styles.callout}>
            <Text variant="badge" color="surface">
              {marker.label}
            </Text>
          </View>
          <View style={{ flex: values.length - marker.index - 0.5 }} />
        </Row>
      )}
      <Row gap={3} align="flex-start" style={styles.plot}>
        <View style={[styles.baseline, { top: baselineY }]} />
        {bars.map((bar, index) => (
          <Animated.View
            key={index}
            entering={FadeIn.delay(index * BAR_ENTRY_DELAY_MS)}
            style={styles.column}
          >
            <View style={[{ height: bar.y }, index === marker?.index && styles.markerLine]} />
            <View
              style={[styles.bar, !bar.isNegative && styles.positiveBar, { height: bar.height }]}
            />
          </Animated.View>
        ))}
      </Row>
      <Row justify="space-between">
        {axisLabels.map((label) => (
          <Text key={label} variant="caption" color="textMuted">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  callout: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  plot: { height: PLOT_HEIGHT, marginBottom: 8 },
  baseline: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.border },
  column: { flex: 1, alignItems: 'center' },
  markerLine: { width: 1.5, backgroundColor: colors.text },
  bar: { alignSelf: 'stretch', borderRadius: 3, backgroundColor: colors.chartNeutral },
  positiveBar: { backgroundColor: colors.chartPositive },
}));
