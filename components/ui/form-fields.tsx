import type { ReactElement } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Validator } from '@/lib/validation';
import { AmountInput, type AmountInputProps } from './amount-input';
import { DateField, type DateFieldProps } from './date-field';
import { Notice } from './notice';
import { PickerField, type PickerFieldProps } from './picker-field';
import { TextField, type TextFieldProps } from './text-field';

/** Binds a control to a string field of a `useAppForm` form. */
interface Binding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  validate?: Validator;
}

function useTextBinding<Values extends FieldValues>({ control, name, validate }: Binding<Values>) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { ref, onBlur, onChange } = field;
  return {
    ref,
    onBlur,
    onChangeText: onChange,
    value: String(field.value),
    error: fieldState.error?.message,
  };
}

function useChoiceBinding<Values extends FieldValues>({ control, name }: Binding<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('common.validation.required') },
  });
  return { value: String(field.value), onChange: field.onChange, error: fieldState.error?.message };
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...props
}: Binding<Values> & TextFieldProps): ReactElement {
  return <TextField {...props} {...useTextBinding({ control, name, validate })} />;
}

export function FormAmountInput<Values extends FieldValues>({
  control,
  name,
  validate,
  ...props
}: Binding<Values> & Omit<AmountInputProps, 'value'>): ReactElement {
  return <AmountInput {...props} {...useTextBinding({ control, name, validate })} />;
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactElement {
  return <DateField {...props} {...useChoiceBinding({ control, name })} />;
}

export function FormPickerField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & Omit<PickerFieldProps<string>, 'value' | 'onChange'>): ReactElement {
  return <PickerField {...props} {...useChoiceBinding({ control, name })} />;
}

/** Shows what `showRequestError` could not put beside a field. Render it above the button. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.request?.message;
  return message ? <Notice tone="error" body={message} /> : null;
}
