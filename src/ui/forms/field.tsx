import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

export type FieldProps = { label: string; isRequired?: boolean; hint?: string; error?: string };

export function formatFieldLabel(label: string, isRequired: boolean): string {
  return isRequired ? `${label}\u00A0*` : label;
}

/** The label above a control and the error, or else the hint, below it. */
export function Field({
  label,
  isRequired = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap={6}>
      <Text variant="label">{formatFieldLabel(label, isRequired)}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row accessible role="alert" aria-live="polite" gap={4} align="flex-start">
      <Icon name="alert-circle-outline" size={17} color="danger" />
      <Text variant="caption" color="danger" fill>
        {message}
      </Text>
    </Row>
  );
}
