import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TransferForm } from '@/components/transfers/transfer-form';
import { TransferReceipt } from '@/components/transfers/transfer-receipt';
import { TransferReview } from '@/components/transfers/transfer-review';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { QueryScreen } from '@/components/ui/query-screen';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useTransferForm, type TransferDraft } from '@/hooks/transfers/use-transfer-form';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useReviewStep } from '@/hooks/use-review-step';
import { formatAmount } from '@/shared/amounts';

export default function NewTransferScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    from = '',
    to = '',
    amount = '',
    memo = '',
  } = useLocalSearchParams<Partial<Record<'from' | 'to' | 'amount' | 'memo', string>>>();
  const accountsQuery = useAccounts();
  const accounts = accountsQuery.data?.filter(({ status }) => status !== 'opening') ?? [];
  const { form, draft } = useTransferForm(accounts, {
    fromAccountId: from,
    toAccountId: to,
    amount,
    memo,
    scheduledFor: '',
  });
  const { dirtyFields } = form.formState;
  const action = useMoneyAction('createTransfer');
  const review = useReviewStep(Boolean(dirtyFields.amount || dirtyFields.memo), action);

  function submitTransfer(transfer: TransferDraft): void {
    const { source, destination, amountCents, scheduledFor } = transfer;
    const accountIds = { fromAccountId: source.id, toAccountId: destination.id };
    action.submit({
      variables: { body: { ...accountIds, amountCents, memo: transfer.memo, scheduledFor } },
      summary: t('transfers.review.summary', { amount: formatAmount(amountCents) }),
    });
  }

  if (action.result) return <TransferReceipt transfer={action.result} />;
  if (!draft) {
    return (
      <QueryScreen
        query={accountsQuery}
        header={<StackHeader leading="close" title={t('transfers.transfer')} />}
      >
        {() => (
          <EmptyState
            icon="swap-horiz"
            title={t('transfers.form.needsAccountTitle')}
            body={t('transfers.form.needsAccountBody')}
            action={{
              label: t('accounts.money.addAccount'),
              onPress: () => router.push('/accounts/new'),
            }}
          />
        )}
      </QueryScreen>
    );
  }
  if (review.isOpen) {
    return (
      <TransferReview
        draft={draft}
        review={review}
        action={action}
        onConfirm={() => submitTransfer(draft)}
      />
    );
  }
  return (
    <>
      <TransferForm form={form} draft={draft} accounts={accounts} onReview={review.openReview} />
      {review.discardSheet}
    </>
  );
}
