import type { FieldValues, Path, UseFormSetFocus } from 'react-hook-form';

/** Makes a text field's return key focus the field `name`, with the keyboard staying open. */
export function getNextFieldProps<Values extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Values> },
  name: Path<Values>,
) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  } as const;
}
