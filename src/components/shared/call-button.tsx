import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconButton } from '@/ui/primitives/icon-button';

import { useRunAction } from './use-run-action';

/** Opens the dialler with `phone`, which is nine national digits. */
export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();

  return (
    <IconButton
      icon="phone-outline"
      variant="success"
      accessibilityLabel={t('common.call', { name })}
      onPress={() => runAction(() => Linking.openURL(`tel:+48${phone}`))}
    />
  );
}
