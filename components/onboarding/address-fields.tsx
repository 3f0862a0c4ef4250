import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormPickerField, FormTextField } from '@/components/ui/form-fields';
import { createTextValidator } from '@/lib/validation';
import { parseZipCode, US_STATE_CODES, US_STATES } from '@/shared/identity';
import type { IdentityValues } from './identity-values';

const STATE_OPTIONS = US_STATE_CODES.map((code) => ({ value: code, label: US_STATES[code] }));

/** Needs a `FormProvider` whose values have an `address`. */
export function AddressFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<Pick<IdentityValues, 'address'>>();
  return (
    <>
      <FormTextField
        control={control}
        name="address.line1"
        validate={createTextValidator()}
        label={t('auth.onboarding.line1')}
        autoComplete="address-line1"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address.line2')}
      />
      <FormTextField
        control={control}
        name="address.line2"
        validate={createTextValidator({ isRequired: false })}
        label={t('auth.onboarding.line2')}
        isOptional
        autoComplete="address-line2"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address.city')}
      />
      <FormTextField
        control={control}
        name="address.city"
        validate={createTextValidator()}
        label={t('auth.onboarding.city')}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <View className="flex-row gap-3">
        <FormPickerField
          control={control}
          name="address.state"
          label={t('auth.onboarding.state')}
          options={STATE_OPTIONS}
          className="flex-[3]"
        />
        <FormTextField
          control={control}
          name="address.zip"
          validate={(text) => (parseZipCode(text) ? undefined : t('auth.onboarding.zipInvalid'))}
          label={t('auth.onboarding.zip')}
          autoComplete="postal-code"
          keyboardType="number-pad"
          className="flex-[2]"
        />
      </View>
    </>
  );
}
