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

type IllustrationTileProps = {
  svg: string;
  color: ColorName;
  /** `thumbnail` leads a row; `large` heads an empty state. */
  size?: 'thumbnail' | 'large';
};

export function IllustrationTile({
  svg,
  color,
  size = 'thumbnail',
}: IllustrationTileProps): ReactElement {
  if (size === 'large') {
    return (
      <Tile color={color} size={200}>
        <Illustration svg={svg} width={160} />
      </Tile>
    );
  }
  return (
    <Tile color={color} size={56} shape="square">
      <Illustration svg={svg} width={50} />
    </Tile>
  );
}
