import moment from 'moment';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormTextField } from '@/components/ui/form-fields';
import { formatCalendarDate } from '@/lib/dates';
import { createTextValidator } from '@/lib/validation';
import type { IdentityValues } from './identity-values';
import { TaxIdField } from './tax-id-field';

// Without a minimum, Android's picker starts at 1970.
const EARLIEST_BIRTH_DATE = '1900-01-01';
const TYPICAL_AGE_YEARS = 30;

export function PersonalFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<IdentityValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="legalName"
        validate={createTextValidator()}
        label={t('auth.onboarding.legalName')}
        hint={t('auth.onboarding.legalNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormDateField
        control={control}
        name="dob"
        label={t('auth.onboarding.dob')}
        isYearFirst
        minimumDate={EARLIEST_BIRTH_DATE}
        maximumDate={formatCalendarDate(new Date())}
        initialDate={formatCalendarDate(moment().subtract(TYPICAL_AGE_YEARS, 'years').toDate())}
      />
      <TaxIdField />
    </>
  );
}
