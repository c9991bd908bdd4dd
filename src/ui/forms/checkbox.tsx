import type { ReactElement } from 'react';

import { Icon } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { sizes } from '@/ui/theme/tokens';

import { FieldError, formatFieldLabel } from './field';

type CheckboxProps = {
  label: string;
  isRequired?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
};

export function Checkbox({
  label,
  isRequired = false,
  value,
  onChange,
  error,
}: CheckboxProps): ReactElement {
  return (
    <Column gap={4}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
      >
        <Row style={{ minHeight: sizes.touchTarget }}>
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={value ? 'primary' : 'inputBorder'}
          />
          <Text fill>{formatFieldLabel(label, isRequired)}</Text>
        </Row>
      </Touchable>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}
