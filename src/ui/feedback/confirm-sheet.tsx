import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/primitives/button';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

import { Sheet } from './sheet';

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  /** Shown between the message and the buttons, such as an error banner. */
  children?: ReactNode;
};

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      {children}
      <Column gap={8} style={{ paddingTop: 8 }}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
