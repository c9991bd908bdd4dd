import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

/** Sets a value as a user's edit, from a control that is not bound to one field. */
export function setAnswer<Values extends FieldValues, Inputs, Name extends FieldPath<Values>>(
  form: UseFormReturn<Values, unknown, Inputs>,
  name: Name,
  value: FieldPathValue<Values, Name>,
): void {
  form.setValue(name, value, { shouldDirty: true });
}
