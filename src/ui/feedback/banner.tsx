import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { useColors } from '@/ui/theme/theme';
import { radii, sizes, toneColors, type Tone } from '@/ui/theme/tokens';
import { useIsLargeText } from '@/ui/theme/use-is-large-text';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';

const MAX_SHORT_ACTION_LENGTH = 8;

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
  const isNarrow = useIsNarrow();
  const hasLongAction = (action?.label.length ?? 0) > MAX_SHORT_ACTION_LENGTH;
  const isActionBelow = useIsLargeText() || (isNarrow && hasLongAction);

  // iOS has no live regions.
  useEffect(() => {
    if (tone === 'danger' && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [tone, message]);

  const actionLink = action && (
    <Touchable onPress={action.onPress} style={isActionBelow ? styles.actionBelow : styles.action}>
      <Text variant="captionStrong" color={foreground} align="center" style={styles.link}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <Row style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <Column gap={0} fill>
        <Column
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          gap={0}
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
        {isActionBelow && actionLink}
      </Column>
      {!isActionBelow && actionLink}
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
  actionBelow: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginTop: -11,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
