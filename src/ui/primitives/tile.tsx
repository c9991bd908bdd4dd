import type { ReactElement, ReactNode } from 'react';

import { useColors } from '@/ui/theme/theme';
import { radii, sizes, toneColors, type ColorName, type Tone } from '@/ui/theme/tokens';

import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';

type TileProps = {
  children: ReactNode;
  color: ColorName;
  size: number;
  shape?: 'circle' | 'square';
};

/** A decorative tinted backdrop that centres an icon, initials or an illustration. */
export function Tile({ children, color, size, shape = 'circle' }: TileProps): ReactElement {
  const colors = useColors();

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        backgroundColor: colors[color],
        borderRadius: shape === 'circle' ? radii.round : radii.input,
      }}
    >
      {children}
    </Column>
  );
}

type IconTileProps = { icon: IconName; tone?: Tone; size?: number; shape?: TileProps['shape'] };

export function IconTile({
  icon,
  tone = 'neutral',
  size = sizes.touchTarget,
  shape,
}: IconTileProps): ReactElement {
  const { foreground, background } = toneColors[tone];

  return (
    <Tile color={background} size={size} shape={shape}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </Tile>
  );
}

export function Avatar({
  name,
  size = sizes.touchTarget,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const initials = name
    .match(/\p{L}[\p{L}\p{M}-]*/gu)
    ?.slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');

  return (
    <Tile color="surfaceMuted" size={size}>
      <Text variant={size > sizes.control ? 'figure' : 'bodyStrong'} maxFontSizeMultiplier={1}>
        {initials}
      </Text>
    </Tile>
  );
}
