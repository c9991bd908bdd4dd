import type { ReactElement } from 'react';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Tile } from '@/ui/primitives/tile';
import type { ColorName } from '@/ui/theme/tokens';

type IllustrationProps = {
  /** Markup from `./svg`. It is kept as text so that the PDF can inline the same picture. */
  svg: string;
  width: DimensionValue;
  height?: DimensionValue;
};

export function Illustration({ svg, width, height = width }: IllustrationProps): ReactElement {
  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      <SvgXml xml={svg} width="100%" height="100%" />
    </View>
  );
}

const CIRCLE_SIZES = { medium: 150, large: 200 };

// On a short screen a full-size circle pushes the empty state's button out of view.
const MAX_CIRCLE_HEIGHT_RATIO = 0.24;

type IllustrationTileProps = {
  svg: string;
  color: ColorName;
  /** `thumbnail` leads a row; `medium` and `large` head an empty state. */
  size?: 'thumbnail' | keyof typeof CIRCLE_SIZES;
};

export function IllustrationTile({
  svg,
  color,
  size = 'thumbnail',
}: IllustrationTileProps): ReactElement {
  const { height } = useWindowDimensions();

  if (size !== 'thumbnail') {
    const diameter = Math.min(CIRCLE_SIZES[size], height * MAX_CIRCLE_HEIGHT_RATIO);

    return (
      <Tile color={color} size={diameter}>
        <Illustration svg={svg} width={diameter * 0.8} />
      </Tile>
    );
  }
  return (
    <Tile color={color} size={56} shape="square">
      <Illustration svg={svg} width={50} />
    </Tile>
  );
}
