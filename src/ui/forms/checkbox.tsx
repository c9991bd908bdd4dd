import type { ReactElement } from 'react';

import { Icon } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { sizes } from '@/ui/theme/tokens';

import { FieldError } from './field';

type CheckboxProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
};

export function Checkbox({ label, value, onChange, error }: CheckboxProps): ReactElement {
  return (
    <Column gap={4}>
      <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)}>
        <Row style={{ minHeight: sizes.touchTarget }}>
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={value ? 'primary' : 'inputBorder'}
          />
          <Text fill>{label}</Text>
        </Row>
      </Touchable>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}
