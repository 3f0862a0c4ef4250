import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TransferForm } from '@/components/transfers/transfer-form';
import { TransferReview } from '@/components/transfers/transfer-review';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { QueryScreen } from '@/components/ui/query-screen';
import { useAccounts } from '@/hooks/accounts/use-accounts';
import { useTransferForm } from '@/hooks/transfers/use-transfer-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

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
  const [isReviewing, setIsReviewing] = useState(false);
  const { dirtyFields } = form.formState;
  const discardGuard = useDiscardGuard(
    !isReviewing && Boolean(dirtyFields.amount || dirtyFields.memo),
  );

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
  if (isReviewing && draft.amountCents !== null) {
    return (
      <TransferReview
        draft={draft}
        amountCents={draft.amountCents}
        onEdit={() => setIsReviewing(false)}
      />
    );
  }
  return (
    <>
      <TransferForm
        form={form}
        draft={draft}
        accounts={accounts}
        onReview={() => setIsReviewing(true)}
      />
      {discardGuard.sheet}
    </>
  );
}
