import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPickerField, FormTextField } from '@/components/ui/form-fields';
import { createTextValidator } from '@/lib/validation';
import { BUSINESS_TYPES } from '@/shared/identity';
import type { IdentityValues } from './identity-values';
import { PhoneField } from './phone-field';

/** Needs a `FormProvider` whose values have `businessType`, `businessName` and `phone`. */
export function BusinessFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<IdentityValues, 'businessType' | 'businessName'>>();
  return (
    <>
      <FormPickerField
        control={control}
        name="businessType"
        label={t('auth.onboarding.businessType')}
        options={BUSINESS_TYPES.map((type) => ({
          value: type,
          label: t(`auth.onboarding.businessTypes.${type}`),
        }))}
      />
      <FormTextField
        control={control}
        name="businessName"
        validate={createTextValidator({ isRequired: false })}
        label={t('auth.onboarding.businessName')}
        hint={t('auth.onboarding.businessNameHint')}
        isOptional
        autoCapitalize="words"
      />
      <PhoneField />
    </>
  );
}
