import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PressableField } from '@/components/ui/field';
import { SelectSheet } from '@/components/ui/select-sheet';
import type { DraftForm } from '@/hooks/invoice-editor/use-draft-form';
import { changeAmountCurrency } from '@/lib/invoice-editor/draft-values';
import { CURRENCIES, CURRENCY_CODES, type Currency } from '@/shared/currencies';

const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({
  value: code,
  label: CURRENCIES[code].name,
  description: code,
}));

interface CurrencyFieldProps {
  form: DraftForm;
  currency: Currency;
  className?: string;
}

export function CurrencyField({ form, currency, className }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function changeCurrency(target: Currency): void {
    const { lines, discount } = form.getValues();
    const convertText = (text: string) => changeAmountCurrency(text, currency, target);
    form.setValue(
      'lines',
      lines.map((line) => ({ ...line, unitPrice: convertText(line.unitPrice) })),
    );
    form.setValue('discount', convertText(discount));
    form.setValue('currency', target);
    const typedPriceNames = lines.flatMap(({ unitPrice }, index) =>
      unitPrice === '' ? [] : (`lines.${index}.unitPrice` as const),
    );
    void form.trigger(['discount', ...typedPriceNames]);
  }

  return (
    <>
      <PressableField
        label={t('editor.terms.currency')}
        text={currency}
        className={className}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        title={t('editor.terms.currency')}
        options={CURRENCY_OPTIONS}
        value={currency}
        onSelect={changeCurrency}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
