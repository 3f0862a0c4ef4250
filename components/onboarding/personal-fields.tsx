import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormTextField } from '@/components/ui/form-fields';
import { IconButton } from '@/components/ui/icon-button';
import { formatCalendarDate } from '@/lib/dates';
import { createTextValidator } from '@/lib/validation';
import { parseTaxId } from '@/shared/identity';
import type { IdentityValues } from './identity-values';

// Without a minimum, Android's picker starts at 1970.
const EARLIEST_BIRTH_DATE = '1900-01-01';
const TYPICAL_AGE_YEARS = 30;

export function PersonalFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<IdentityValues>();
  const [isSsnVisible, setIsSsnVisible] = useState(false);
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
      <FormTextField
        control={control}
        name="ssn"
        validate={(text) => (parseTaxId(text) ? undefined : t('auth.onboarding.ssnInvalid'))}
        label={t('auth.onboarding.ssn')}
        hint={t('auth.onboarding.ssnHint')}
        placeholder="000-00-0000"
        keyboardType="number-pad"
        autoComplete="off"
        secureTextEntry={!isSsnVisible}
        accessory={
          <IconButton
            icon={isSsnVisible ? 'visibility-off' : 'visibility'}
            label={t(isSsnVisible ? 'auth.onboarding.hideSsn' : 'auth.onboarding.showSsn')}
            onPress={() => setIsSsnVisible(!isSsnVisible)}
          />
        }
      />
    </>
  );
}
