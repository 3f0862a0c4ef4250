import { useState, type ReactElement } from 'react';
import { useController, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { PressableField } from '@/components/ui/field';
import { FormError, FormTextField } from '@/components/ui/form-fields';
import { SelectSheet } from '@/components/ui/select-sheet';
import { showRequestError, useAppForm } from '@/hooks/use-app-form';
import type { Client, ClientInput } from '@/lib/api/generated';
import { createTextValidator, validateEmail } from '@/lib/validation';
import { COUNTRIES, COUNTRY_CODES, type Country } from '@/shared/countries';
import { parseEmail } from '@/shared/email';
import { INVOICE_LIMITS } from '@/shared/invoice-rules';

interface ClientValues {
  name: string;
  email: string;
  country: Country;
  address: string;
}

type ClientForm = UseFormReturn<ClientValues>;

const COUNTRY_OPTIONS = COUNTRY_CODES.map((code) => ({ value: code, label: COUNTRIES[code] }));

const validateName = createTextValidator();
const validateAddress = createTextValidator({
  isRequired: false,
  maximumLength: INVOICE_LIMITS.clientAddressLength,
});

/** Pass `client` to edit one. */
export function useClientForm(client?: Client): ClientForm {
  return useAppForm<ClientValues>({
    name: client?.name ?? '',
    email: client?.email ?? '',
    country: client?.country ?? 'US',
    address: client?.address ?? '',
  });
}

interface ClientSubmitButtonProps {
  form: ClientForm;
  label: string;
  /** A rejection is shown beside its field or above the button. */
  onSubmit(input: ClientInput): Promise<unknown>;
}

/** For the footer of the `Screen` or `Sheet` that holds the `ClientFields`. */
export function ClientSubmitButton({
  form,
  label,
  onSubmit,
}: ClientSubmitButtonProps): ReactElement {
  const { isSubmitting } = useFormState({ control: form.control });

  async function submitValues(values: ClientValues): Promise<void> {
    try {
      await onSubmit({
        name: values.name.trim(),
        email: parseEmail(values.email) ?? values.email,
        country: values.country,
        address: values.address.trim() || null,
      });
    } catch (error) {
      showRequestError(form, error);
    }
  }

  return (
    <>
      <FormError control={form.control} />
      <Button label={label} isLoading={isSubmitting} onPress={form.handleSubmit(submitValues)} />
    </>
  );
}

export function ClientFields({ form }: { form: ClientForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const country = useController({ control, name: 'country' });
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);

  // Autofill is off because it would offer the owner's own name and address.
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        validate={validateName}
        label={t('clients.form.name')}
        placeholder={t('clients.form.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        validate={validateEmail}
        label={t('clients.form.email')}
        hint={t('clients.form.emailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PressableField
        label={t('clients.form.country')}
        text={COUNTRIES[country.field.value]}
        error={country.fieldState.error?.message}
        onPress={() => setIsChoosingCountry(true)}
      />
      <FormTextField
        control={control}
        name="address"
        validate={validateAddress}
        label={t('clients.form.address')}
        isOptional
        multiline
        autoCapitalize="words"
        autoComplete="off"
      />
      <SelectSheet
        isOpen={isChoosingCountry}
        title={t('clients.form.country')}
        options={COUNTRY_OPTIONS}
        value={country.field.value}
        onSelect={country.field.onChange}
        onClose={() => setIsChoosingCountry(false)}
      />
    </>
  );
}
