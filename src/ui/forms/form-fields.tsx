import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { ChipGroup, type ChipOption } from '@/ui/primitives/chip';

import { Checkbox } from './checkbox';
import { ChoiceCards, type Choice } from './choice-cards';
import { Field, type FieldProps } from './field';
import { SegmentedControl } from './segmented-control';
import { SwitchRow } from './switch-row';
import { TextField, type TextFieldProps } from './text-field';
import { useFieldErrorText } from './use-field-error-text';

/** Binds a control of this directory to one value of a react-hook-form form. */
type Binding<Values extends FieldValues, Output, Name = FieldPath<Values>> = {
  control: Control<Values, unknown, Output>;
  name: Name;
};

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<TextFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = useFieldErrorText(fieldState.error);

  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}

export function FormChoiceCards<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  options,
  layout,
  ...props
}: Binding<Values, Output, Name> &
  Unbound<FieldProps> & {
    options: readonly Choice<FieldPathValue<Values, Name>>[];
    layout?: 'grid' | 'list';
  }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error, 'choiceRequired');

  return (
    <Field {...props} error={error}>
      <ChoiceCards
        accessibilityLabel={props.label}
        options={options}
        layout={layout}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function FormChips<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  ...props
}: Binding<Values, Output, Name> &
  Unbound<FieldProps> & {
    options: readonly ChipOption<FieldPathValue<Values, Name>>[];
  }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error, 'choiceRequired');

  return (
    <Field {...props} error={error}>
      <ChipGroup
        accessibilityLabel={props.label}
        options={options}
        layout="wrap"
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function FormSegments<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  ...props
}: Binding<Values, Output, Name> & {
  accessibilityLabel: string;
  options: readonly ChipOption<FieldPathValue<Values, Name>>[];
}): ReactElement {
  const { field } = useController({ control, name });

  return <SegmentedControl {...props} value={field.value} onChange={field.onChange} />;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<ComponentProps<typeof SwitchRow>>): ReactElement {
  const { field } = useController({ control, name });

  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Unbound<ComponentProps<typeof Checkbox>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error);

  return <Checkbox {...props} value={field.value} onChange={field.onChange} error={error} />;
}
