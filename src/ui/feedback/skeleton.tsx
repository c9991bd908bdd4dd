import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '@/ui/theme/theme';
import { radii, spacing } from '@/ui/theme/tokens';

const LIST_BLOCK_HEIGHTS = [88, 88, 88, 88];

/** Pulsing blocks in place of content that is loading; `heights` outlines its layout. */
export function SkeletonList({
  heights = LIST_BLOCK_HEIGHTS,
}: {
  heights?: number[];
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.gap }, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: radii.card, backgroundColor: colors.surfaceMuted }}
        />
      ))}
    </Animated.View>
  );
}
