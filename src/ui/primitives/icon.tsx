import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { useColors } from '@/ui/theme/theme';
import type { ColorName } from '@/ui/theme/tokens';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

export const iconFontAsset = MaterialCommunityIcons.font;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();

  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
