import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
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
  if (size !== 'thumbnail') {
    return (
      <Tile color={color} size={CIRCLE_SIZES[size]}>
        <Illustration svg={svg} width={CIRCLE_SIZES[size] * 0.8} />
      </Tile>
    );
  }
  return (
    <Tile color={color} size={56} shape="square">
      <Illustration svg={svg} width={50} />
    </Tile>
  );
}
