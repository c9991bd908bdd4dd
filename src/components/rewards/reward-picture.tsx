import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { Thumbnail } from '@/components/media/thumbnail';
import { Illustration } from '@/ui/illustrations/illustration';
import { giftSvg } from '@/ui/illustrations/svg/gift';
import { useColors } from '@/ui/theme/theme';
import { type ColorName, radii } from '@/ui/theme/tokens';

const TINTS: ColorName[] = ['acTint', 'heatPumpTint', 'pvTint', 'successTint'];

type RewardPictureProps = {
  rewardId: string;
  imageKey: string | null;
  height: number;
  width?: DimensionValue;
};

export function RewardPicture({
  rewardId,
  imageKey,
  height,
  width = '100%',
}: RewardPictureProps): ReactElement {
  const colors = useColors();
  // Derived from the ID, so that a reward has the same tint on every screen.
  const tint = TINTS[parseInt(rewardId.slice(-1), 16) % TINTS.length] ?? 'surfaceMuted';

  return (
    <View
      aria-hidden
      style={{
        width,
        height,
        overflow: 'hidden',
        borderRadius: radii.input,
        backgroundColor: colors[tint],
      }}
    >
      {imageKey === null ? (
        <Illustration svg={giftSvg} width="100%" />
      ) : (
        <Thumbnail fileKey={imageKey} fit="contain" />
      )}
    </View>
  );
}
