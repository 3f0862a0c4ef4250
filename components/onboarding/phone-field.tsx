import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Masks, useMaskedInputProps } from 'react-native-mask-input';
import { TextField } from '@/components/ui/text-field';
import { parsePhoneNumber } from '@/shared/identity';

/** Needs a `FormProvider` whose values have a `phone`. */
export function PhoneField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ phone: string }>();
  const { field, fieldState } = useController({
    control,
    name: 'phone',
    rules: {
      validate: (text) =>
        text === '' || parsePhoneNumber(text) !== null || t('auth.onboarding.phoneInvalid'),
    },
  });
  const { value, onChangeText } = useMaskedInputProps({
    value: field.value,
    onChangeText: (maskedText) => field.onChange(maskedText),
    mask: Masks.USA_PHONE,
  });
  return (
    <TextField
      label={t('auth.onboarding.phone')}
      isOptional
      error={fieldState.error?.message}
      value={value}
      // Autofill and pasted numbers start with +1, which the mask would read as the area code.
      onChangeText={(text) => onChangeText(parsePhoneNumber(text) ?? text)}
      onBlur={field.onBlur}
      keyboardType="phone-pad"
      autoComplete="tel"
    />
  );
}
