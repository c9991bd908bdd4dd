import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@/ui/theme/theme';
import { typography, type ColorName } from '@/ui/theme/tokens';

export type TextVariant = keyof typeof typography;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for columns and live values. */
  isTabular?: boolean;
  /** Takes the free width of a row and wraps inside it. */
  fill?: boolean;
};

// Large text is already readable, and fixed-height bars cannot grow without limit.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  figure: 1.5,
  heading: 1.7,
  button: 1.5,
  badge: 1.5,
  tab: 1.2,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  fill = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}
