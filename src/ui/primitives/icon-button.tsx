import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/ui/theme/theme';
import { radii, sizes, type ColorName } from '@/ui/theme/tokens';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  surface: { background: 'surface', foreground: 'text' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  success: { background: 'successTint', foreground: 'success' },
  onHero: { background: 'heroRaised', foreground: 'onHero' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  disabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  disabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background], opacity: disabled ? 0.4 : 1 }]}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
