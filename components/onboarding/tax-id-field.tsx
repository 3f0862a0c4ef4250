import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { parseTaxId } from '@/shared/identity';
import type { IdentityValues } from './identity-values';

const TAX_ID_MASK = [/\d/, /\d/, /\d/, '-', /\d/, /\d/, '-', /\d/, /\d/, /\d/, /\d/];

/** Text that the mask would shorten is kept as typed, so that the owner can see what is wrong. */
function formatTaxId(text: string): string {
  const { masked, unmasked } = formatWithMask({ text, mask: TAX_ID_MASK });
  return unmasked === text.replace(/[\s-]/g, '') ? masked : text;
}

/** The SSN or ITIN, hidden until the owner reveals it. */
export function TaxIdField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<IdentityValues>();
  const [isVisible, setIsVisible] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: 'ssn',
    rules: { validate: (text) => parseTaxId(text) !== null || t('auth.onboarding.ssnInvalid') },
  });
  return (
    <TextField
      ref={ref}
      label={t('auth.onboarding.ssn')}
      hint={t('auth.onboarding.ssnHint')}
      error={fieldState.error?.message}
      // Hidden hyphens would look like extra digits.
      value={isVisible ? formatTaxId(value) : value}
      onChangeText={onChange}
      onBlur={onBlur}
      placeholder="000-00-0000"
      keyboardType="number-pad"
      autoComplete="off"
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          label={t(isVisible ? 'auth.onboarding.hideSsn' : 'auth.onboarding.showSsn')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
