import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/ui/layout/screen';
import type { IconName } from '@/ui/primitives/icon';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { IconTile } from '@/ui/primitives/tile';
import type { Tone } from '@/ui/theme/tokens';

type NoticeScreenProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  hint?: string;
  header?: ReactNode;
  /** The buttons. */
  children: ReactNode;
};

/** A whole screen that reports one outcome and offers the next steps. */
export function NoticeScreen({
  icon,
  tone,
  title,
  message,
  hint,
  header,
  children,
}: NoticeScreenProps): ReactElement {
  return (
    <Screen header={header} footer={children}>
      <Column align="center" justify="center" gap={24} style={{ flexGrow: 1 }}>
        <IconTile icon={icon} tone={tone} size={128} />
        <Column gap={8} aria-live="polite" style={{ maxWidth: '100%' }}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Column>
        {hint ? (
          <Text variant="caption" color="textMuted" align="center">
            {hint}
          </Text>
        ) : null}
      </Column>
    </Screen>
  );
}
