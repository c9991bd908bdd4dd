import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/ui/theme/theme';
import { radii, sizes, type ColorName } from '@/ui/theme/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useSingleFlight } from './use-single-flight';

type ButtonColors = { background?: ColorName; foreground: ColorName };

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  onHero: { background: 'heroRaised', foreground: 'onHero' },
  onAccent: { background: 'hero', foreground: 'onHero' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  text: { foreground: 'success' },
} satisfies Record<string, ButtonColors>;

const LABEL_VARIANTS = { large: 'button', small: 'bodyStrong', compact: 'captionStrong' } as const;

const DISABLED_COLORS: ButtonColors = { background: 'surfaceMuted', foreground: 'textMuted' };

type ButtonProps = {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores further taps. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  disabled = false,
  isLoading = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { isRunning, run } = useSingleFlight(onPress);
  const isBusy = isLoading || isRunning;
  const { background, foreground }: ButtonColors = disabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  // A spinner beside the label would widen a small button and rewrap its row.
  const isLabelCovered = isBusy && size !== 'large' && !icon && !trailingIcon;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={run}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }]}
    >
      {isBusy && (
        <ActivityIndicator
          color={colors[foreground]}
          aria-hidden
          style={isLabelCovered && StyleSheet.absoluteFill}
        />
      )}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={LABEL_VARIANTS[size]}
        color={foreground}
        align="center"
        style={isLabelCovered && styles.coveredLabel}
      >
        {label}
      </Text>
      {!isBusy && trailingIcon && <Icon name={trailingIcon} size={20} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 4,
    borderRadius: radii.round,
  },
  coveredLabel: { opacity: 0 },
  large: { minHeight: sizes.control, paddingHorizontal: 16 },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 16 },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 8 },
});
