import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

type PageTitleProps = { title: string; eyebrow?: string; subtitle?: string; action?: ReactNode };

/** The large title at the start of a tab, a wizard step or a signed-out form. */
export function PageTitle({ title, eyebrow, subtitle, action }: PageTitleProps): ReactElement {
  return (
    <Column gap={4} style={{ paddingTop: 6 }}>
      <Row>
        <Column gap={0} fill>
          {eyebrow ? (
            <Text variant="caption" color="textMuted">
              {eyebrow}
            </Text>
          ) : null}
          <Text role="heading" variant="title">
            {title}
          </Text>
        </Column>
        {action}
      </Row>
      {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
    </Column>
  );
}
