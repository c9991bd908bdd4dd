import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Polygon } from 'react-native-svg';

import type { Orientation } from '@/core/quotes/types';
import { Card } from '@/ui/primitives/card';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles, useColors } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

const RING_RADIUS = 86;
const BUTTON_SIZE = 54;
const DIAL_SIZE = 2 * RING_RADIUS + BUTTON_SIZE;

const BEARING_DEGREES: Record<Orientation, number> = {
  north: 0,
  east: 90,
  south_east: 135,
  south: 180,
  south_west: 225,
  west: 270,
};
const ORIENTATIONS = ['north', 'east', 'south_east', 'south', 'south_west', 'west'] as const;

function getButtonPosition(orientation: Orientation): { left: number; top: number } {
  const bearingRadians = (BEARING_DEGREES[orientation] * Math.PI) / 180;

  return {
    left: RING_RADIUS * (1 + Math.sin(bearingRadians)),
    top: RING_RADIUS * (1 - Math.cos(bearingRadians)),
  };
}

type CompassProps = { value: Orientation; onChange: (orientation: Orientation) => void };

export function Compass({ value, onChange }: CompassProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  const bearing = `${BEARING_DEGREES[value]}deg`;
  const needleStyle = useAnimatedStyle(() => ({ transform: [{ rotate: withTiming(bearing) }] }));

  return (
    <Card gap={8}>
      <View role="radiogroup" aria-label={t('wizard.pv.orientation')} style={styles.dial}>
        <Animated.View aria-hidden style={[styles.needle, needleStyle]}>
          <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-113 -113 226 226">
            <Circle r={RING_RADIUS} fill="none" stroke={colors.border} strokeWidth={2} />
            <Circle r={52} fill={colors.pvTint} />
            <Polygon points="0,-44 13,0 -13,0" fill={colors.pv} />
            <Polygon points="0,44 13,0 -13,0" fill={colors.chartNeutral} />
            <Circle r={5} fill={colors.surface} />
          </Svg>
        </Animated.View>
        {ORIENTATIONS.map((orientation) => {
          const isSelected = orientation === value;

          return (
            <Touchable
              key={orientation}
              role="radio"
              aria-label={t(`quotes.orientation.${orientation}.name`)}
              aria-checked={isSelected}
              onPress={() => onChange(orientation)}
              style={[styles.button, getButtonPosition(orientation), isSelected && styles.selected]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={1.3}
              >
                {t(`quotes.orientation.${orientation}.symbol`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="bodyStrong" align="center">
        {t(`quotes.orientation.${value}.name`)}
      </Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  dial: { alignSelf: 'center', width: DIAL_SIZE, height: DIAL_SIZE },
  needle: { position: 'absolute', pointerEvents: 'none' },
  button: {
    position: 'absolute',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
}));
