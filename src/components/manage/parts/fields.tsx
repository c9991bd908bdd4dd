import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, type FieldProps } from '@/ui/forms/field';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { useFieldErrorText } from '@/ui/forms/use-field-error-text';
import { Chip, type ChipOption } from '@/ui/primitives/chip';
import { Row } from '@/ui/primitives/stack';

type BoundProps<Values extends FieldValues, Output> = Omit<FieldProps, 'error'> & {
  control: Control<Values, unknown, Output>;
};

export function FormNumberField<Values extends FieldValues, Output>({
  isRequired = true,
  ...props
}: BoundProps<Values, Output> & { name: FieldPath<Values>; unit?: string }): ReactElement {
  return (
    <FormTextField
      {...inputPresets.decimal}
      {...props}
      isRequired={isRequired}
      returnKeyType="done"
    />
  );
}

/** A text in Polish, and its optional English translation. */
export function FormLocalizedFields<Values extends FieldValues, Output>({
  control,
  names,
  label,
  hint,
  isRequired,
  multiline,
}: BoundProps<Values, Output> & {
  names: [polish: FieldPath<Values>, english: FieldPath<Values>];
  multiline?: boolean;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name={names[0]}
        label={t('manage.inPolish', { label })}
        hint={hint}
        isRequired={isRequired}
        multiline={multiline}
      />
      <FormTextField
        control={control}
        name={names[1]}
        label={t('manage.inEnglish', { label })}
        hint={t('manage.englishHint')}
        multiline={multiline}
      />
    </>
  );
}

/** Chips of which any number can be selected. */
export function FormMultiChips<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  ...fieldProps
}: BoundProps<Values, Output> & {
  name: Name;
  options: ChipOption<FieldPathValue<Values, Name>[number]>[];
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error, 'choiceRequired');
  const values: string[] = field.value;

  function toggleValue(value: string): void {
    field.onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <Field {...fieldProps} error={error}>
      <Row role="group" aria-label={fieldProps.label} gap={8} wrap>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
