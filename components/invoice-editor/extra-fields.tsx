import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FormTextField } from '@/components/ui/form-fields';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { TextFieldProps } from '@/components/ui/text-field';
import type { DraftForm } from '@/hooks/invoice-editor/use-draft-form';
import { CURRENCIES } from '@/shared/currencies';

const EXTRA_NAMES = ['discount', 'taxRate', 'poNumber'] as const;

type ExtraName = (typeof EXTRA_NAMES)[number];

interface ExtraFieldsProps {
  form: DraftForm;
  focusField(name: ExtraName): void;
}

/** The discount, tax and PO number. Each is a small button until the owner adds it. */
export function ExtraFields({ form, focusField }: ExtraFieldsProps): ReactElement {
  const { t } = useTranslation();
  const currency = useWatch({ control: form.control, name: 'currency' });
  const [shownNames, setShownNames] = useState(() =>
    EXTRA_NAMES.filter((name) => form.getValues(name) !== ''),
  );
  const hiddenNames = EXTRA_NAMES.filter((name) => !shownNames.includes(name));
  const inputProps: Record<ExtraName, Partial<TextFieldProps>> = {
    discount: { prefix: CURRENCIES[currency].prefix, keyboardType: 'decimal-pad' },
    taxRate: { suffix: '%', keyboardType: 'decimal-pad' },
    poNumber: { autoCapitalize: 'characters', autoCorrect: false },
  };

  function showField(name: ExtraName): void {
    setShownNames([...shownNames, name]);
    focusField(name);
  }

  function removeField(name: ExtraName): void {
    setShownNames(shownNames.filter((shownName) => shownName !== name));
    form.setValue(name, '');
    form.clearErrors(name);
  }

  return (
    <>
      {EXTRA_NAMES.filter((name) => shownNames.includes(name)).map((name) => (
        <FormTextField
          key={name}
          {...inputProps[name]}
          control={form.control}
          name={name}
          label={t(`editor.extras.${name}`)}
          autoComplete="off"
          returnKeyType="done"
          accessory={
            <IconButton
              icon="close"
              label={t(`editor.extras.remove.${name}`)}
              onPress={() => removeField(name)}
            />
          }
        />
      ))}
      {hiddenNames.length > 0 && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {hiddenNames.map((name) => (
            <Pressable
              key={name}
              role="button"
              aria-label={t(`editor.extras.add.${name}`)}
              onPress={() => showField(name)}
              className="py-1 active:opacity-70"
            >
              <View className="min-h-9 flex-row items-center gap-1 rounded-full bg-primary-tint pl-2.5 pr-3.5">
                <Icon name="add" size={16} color="primary" />
                <Text variant="label" color="primary">
                  {t(`editor.extras.${name}`)}
                </Text>
              </View>
            </Pressable>
          ))}
        </View>
      )}
    </>
  );
}
