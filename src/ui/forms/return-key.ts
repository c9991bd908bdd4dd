import type { TextInputProps } from 'react-native';

/** Props that make a field's return key move to the field `name` and keep the keyboard open. */
export function focusNextField<Name extends string>(
  form: { setFocus: (name: Name) => void },
  name: NoInfer<Name>,
): TextInputProps {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
