import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { useColors } from '@/ui/theme/theme';
import { radii, sizes, toneColors, type Tone } from '@/ui/theme/tokens';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];

  // iOS has no live regions.
  useEffect(() => {
    if (tone === 'danger' && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [tone, message]);

  return (
    <Row style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <Column
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        gap={0}
        fill
        style={styles.text}
      >
        {title ? (
          <Text variant="captionStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={foreground}>
          {message}
        </Text>
      </Column>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color={foreground} align="center" style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radii.input },
  text: { paddingVertical: 11 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
