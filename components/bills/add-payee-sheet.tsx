import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormError, FormTextField } from '@/components/ui/form-fields';
import { MoneyButton } from '@/components/ui/money-button';
import { Sheet } from '@/components/ui/sheet';
import { showRequestError, useAppForm } from '@/hooks/use-app-form';
import type { Biller, Payee } from '@/lib/api/generated';
import { createPayeeMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { createTextValidator } from '@/lib/validation';
import { parseAccountAtBiller } from '@/shared/bills';

interface AddPayeeSheetProps {
  biller: Biller;
  isOpen: boolean;
  onAdded(payee: Payee): void;
  onClose(): void;
}

/** Keeps what was typed while it is closed. Key it by the biller's id. */
export function AddPayeeSheet({
  biller,
  isOpen,
  onAdded,
  onClose,
}: AddPayeeSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({ accountAtBiller: '', nickname: '' });
  const creation = useMutation(createPayeeMutation());

  function finishAdding(payee: Payee): void {
    onClose();
    onAdded(payee);
  }

  const savePayee = form.handleSubmit((values) =>
    creation.mutate(
      { body: { ...values, billerId: biller.id } },
      { onSuccess: finishAdding, onError: (error) => showRequestError(form, error) },
    ),
  );

  const footer = (
    <>
      <FormError control={form.control} />
      <MoneyButton
        label={t('bills.payee.save')}
        isLoading={creation.isPending}
        onPress={savePayee}
      />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={biller.name} onClose={onClose} footer={footer}>
      <FormTextField
        control={form.control}
        name="accountAtBiller"
        validate={(text) =>
          parseAccountAtBiller(text) ? undefined : t('bills.payee.accountInvalid')
        }
        label={t('bills.payee.accountNumber')}
        hint={t(
          biller.category === 'tax' ? 'bills.payee.taxAccountHint' : 'bills.payee.accountHint',
        )}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('nickname')}
      />
      <FormTextField
        control={form.control}
        name="nickname"
        validate={createTextValidator({ isRequired: false })}
        label={t('bills.payee.nickname')}
        placeholder={t('bills.payee.nicknamePlaceholder')}
        isOptional
        autoComplete="off"
        returnKeyType="done"
      />
    </Sheet>
  );
}
