import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { ApiError } from '@/services/api/ApiError';
import { getErrorMessage } from '@/utils/errorMessages';

export type ErrorTargetForm<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

/** Shows a refusal beside the fields that it names. Returns false when the form has none of them. */
export function showFormError<Values extends FieldValues>(
  form: ErrorTargetForm<Values>,
  error: ApiError,
): boolean {
  const fieldNames = Object.keys(error.fieldErrors ?? {}).filter(
    (name) => get(form.getValues(), name) !== undefined,
  );
  for (const name of fieldNames) {
    form.setError(name as Path<Values>, { message: getErrorMessage(error) }, { shouldFocus: true });
  }
  return fieldNames.length > 0;
}
