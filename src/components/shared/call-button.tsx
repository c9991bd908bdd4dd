import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/primitives/icon-button';

import { useCallPhone } from './use-call-phone';

/** Opens the dialler with `phone`, which is nine national digits. */
export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();

  return (
    <IconButton
      icon="phone-outline"
      variant="success"
      accessibilityLabel={t('common.call', { name })}
      onPress={() => callPhone(phone)}
    />
  );
}
