import {
  useForm,
  get,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { getErrorMessage, getProblem } from '@/lib/api/errors';

/** A form that validates a field when it loses focus, and after that on each change. */
export function useAppForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  return useForm<Values>({ defaultValues, mode: 'onTouched' });
}

/**
 * Shows a failed request's messages beside their fields, and anything else in `FormError`.
 * `fieldNames` maps an API field to a form field of another name: `{ amountCents: 'amount' }`.
 */
export function showRequestError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  fieldNames: Record<string, FieldPath<Values>> = {},
): void {
  const fieldErrors = Object.entries(getProblem(error)?.fieldErrors ?? {});
  if (fieldErrors.length === 0) form.setError('root.request', { message: getErrorMessage(error) });
  for (const [apiName, message] of fieldErrors) {
    const name = fieldNames[apiName] ?? (apiName as FieldPath<Values>);
    const hasField = typeof get(form.getValues(), name) === 'string';
    form.setError(hasField ? name : 'root.request', { message }, { shouldFocus: hasField });
  }
}
