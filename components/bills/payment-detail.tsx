import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { useConfirmation } from '@/hooks/use-confirmation';
import type { BillPayment } from '@/lib/api/generated';
import { cancelBillPayment } from '@/lib/api/generated/sdk.gen';
import { getBillPaymentOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatShortDate } from '@/lib/dates';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';
import { formatAmount, formatAmountInput } from '@/shared/amounts';
import { isUnconfirmed, PaymentBadge } from './payment-badge';
import { PaymentSummary } from './payment-summary';

const CONFIRMATION_POLL_MS = 3_000;

function StatusNotice({ payment }: { payment: BillPayment }): ReactElement | null {
  const { t } = useTranslation();
  const { status, sendOn, failureReason } = payment;
  if (failureReason)
    return <Notice tone="error" title={t('bills.payment.failedTitle')} body={failureReason} />;
  if (status === 'scheduled')
    return (
      <Notice
        icon="event"
        body={t('bills.payment.scheduledBody', { date: formatShortDate(sendOn) })}
      />
    );
  return isUnconfirmed(payment) ? (
    <Notice
      icon="hourglass-top"
      title={t('bills.payment.checkingTitle')}
      body={t('bills.payment.checkingBody')}
    />
  ) : null;
}

function CancelButton({ payment }: { payment: BillPayment }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cancellation = useConfirmation({
    sendRequest: () => cancelBillPayment({ path: { id: payment.id } }),
    onSuccess: () => showToast(t('bills.payment.cancelled')),
    showsErrorAsToast: true,
  });
  return (
    <>
      <Button
        variant="destructive"
        label={t('bills.payment.cancel')}
        isDisabled={isOffline}
        onPress={cancellation.openSheet}
      />
      <ConfirmSheet
        {...cancellation.sheetProps}
        title={t('bills.payment.cancelTitle')}
        body={t('bills.payment.cancelBody', {
          name: payment.payee.name,
          amount: formatAmount(payment.amountCents),
          date: formatShortDate(payment.sendOn),
        })}
        confirmLabel={t('bills.payment.cancel')}
        cancelLabel={t('bills.payment.keep')}
        isDestructive
      />
    </>
  );
}

function PaymentActions({ payment }: { payment: BillPayment }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { payee, status, amountCents, goalId } = payment;
  const repeatParams = {
    payeeId: payee.id,
    amount: formatAmountInput(amountCents),
    goalId: goalId ?? '',
  };
  const canPayAgain = status !== 'scheduled' && !isUnconfirmed(payment) && !payee.isRemoved;
  return (
    <>
      {status === 'scheduled' && <CancelButton payment={payment} />}
      {canPayAgain && (
        <Button
          variant="secondary"
          label={t(status === 'failed' ? 'bills.payment.tryAgain' : 'bills.payment.payAgain')}
          isDisabled={isOffline}
          onPress={() => router.replace({ pathname: '/bills/pay', params: repeatParams })}
        />
      )}
      <Button
        variant="plain"
        label={t('bills.payment.viewPayee')}
        onPress={() => router.dismissTo(`/bills/payees/${payee.id}`)}
      />
    </>
  );
}

export function PaymentDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    ...getBillPaymentOptions({ path: { id } }),
    refetchInterval: ({ state }) => isUnconfirmed(state.data) && CONFIRMATION_POLL_MS,
  });
  return (
    <QueryScreen
      query={query}
      header={<StackHeader title={t('bills.payment.title')} />}
      footer={(payment) => <PaymentActions payment={payment} />}
    >
      {(payment) => (
        <>
          <AmountHero
            label={t('transfers.toName', { name: payment.payee.name })}
            amountCents={payment.amountCents}
          >
            <PaymentBadge payment={payment} />
          </AmountHero>
          <StatusNotice payment={payment} />
          <PaymentSummary {...payment} />
        </>
      )}
    </QueryScreen>
  );
}
