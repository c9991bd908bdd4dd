import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import { useServices } from '@/api/services';
import { useRunAction } from '@/components/shared/use-run-action';
import { Icon, type IconName } from '@/ui/primitives/icon';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radii, sizes } from '@/ui/theme/tokens';

/** The user's personal code with its copy and share buttons, for an accent-coloured card. */
export function ReferralCode(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareSheet } = useServices();
  const runAction = useRunAction();
  const code = useProfile().referral_code;

  function renderButton(icon: IconName, label: string, onPress: () => unknown): ReactElement {
    return (
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon name={icon} size={20} color="onAccent" />
      </Touchable>
    );
  }

  return (
    <Row gap={0} style={styles.frame}>
      <Row accessible gap={0} wrap fill style={styles.texts}>
        <Text variant="caption" color="onAccent" style={styles.label}>
          {t('referrals.code.label')}
        </Text>
        <Text variant="button" color="onAccent" selectable style={styles.code}>
          {code}
        </Text>
      </Row>
      {renderButton('content-copy', t('referrals.code.copy'), () =>
        runAction(() => setStringAsync(code), t('referrals.code.copied')),
      )}
      {renderButton('share-variant-outline', t('referrals.code.share'), () =>
        runAction(() => shareSheet.shareText(t('referrals.code.invitation', { code }))),
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { paddingLeft: 14, borderRadius: radii.input, backgroundColor: colors.accentRaised },
  texts: { paddingVertical: 6 },
  label: { marginRight: 8 },
  code: { letterSpacing: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
