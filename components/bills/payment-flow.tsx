import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewScreen } from '@/components/ui/review-screen';
import { SummaryRow } from '@/components/ui/summary-row';
import {
  usePaymentForm,
  type PaymentDraft,
  type PaymentValues,
} from '@/hooks/bills/use-payment-form';
import { showRequestError } from '@/hooks/use-app-form';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useReviewStep } from '@/hooks/use-review-step';
import type { Account, Payee } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { formatAccountName } from '@/shared/account-names';
import { formatAmount } from '@/shared/amounts';
import { PaymentForm } from './payment-form';
import { PaymentReceipt } from './payment-receipt';
import { PaymentSummary } from './payment-summary';

/** Names the source, or each source with its part when a goal cannot pay it all today. */
function SourceSummary({
  draft,
  account,
}: {
  draft: PaymentDraft;
  account: Account;
}): ReactElement {
  const { t } = useTranslation();
  const { goal, amountCents, goalShareCents, isScheduled } = draft;
  if (!goal || isScheduled || goalShareCents === amountCents) {
    return (
      <SummaryRow label={t('transfers.from')} value={goal?.name ?? formatAccountName(account)} />
    );
  }
  return (
    <>
      <SummaryRow
        label={t('transfers.fromName', { name: goal.name })}
        value={formatAmount(goalShareCents)}
      />
      <SummaryRow
        label={t('transfers.fromName', { name: account.name })}
        value={formatAmount(amountCents - goalShareCents)}
      />
    </>
  );
}

function describeTiming({ isScheduled, sendOn, goal }: PaymentDraft, account: Account): string {
  if (!isScheduled) return i18n.t('transfers.review.outboundNote');
  const note = i18n.t('transfers.review.scheduledNote', { date: formatShortDate(sendOn) });
  if (!goal) return note;
  return `${note} ${i18n.t('bills.pay.scheduledGoalNote', { goal: goal.name, account: account.name })}`;
}

interface PaymentFlowProps {
  payee: Payee;
  account: Account;
  initialValues: PaymentValues;
}

/** Pays one payee: form, review, receipt. */
export function PaymentFlow({ payee, account, initialValues }: PaymentFlowProps): ReactElement {
  const { t } = useTranslation();
  const { form, draft, goals } = usePaymentForm(initialValues);
  const action = useMoneyAction('createBillPayment');
  const review = useReviewStep(Boolean(form.formState.dirtyFields.amount), action);
  const { amountCents, sendOn, isScheduled, goal } = draft;
  const amount = formatAmount(amountCents);

  function submitPayment(): void {
    action.submit({
      variables: { body: { payeeId: payee.id, amountCents, sendOn, goalId: goal?.id } },
      summary: t('bills.pay.summary', { amount, name: payee.name }),
      onError(error) {
        review.closeReview();
        // The date and source rows have no error line of their own.
        showRequestError(form, error, {
          amountCents: 'amount',
          sendOn: 'amount',
          goalId: 'amount',
        });
      },
    });
  }

  if (action.result) return <PaymentReceipt payment={action.result} />;
  if (review.isOpen) {
    return (
      <ReviewScreen
        review={review}
        title={t('bills.pay.review')}
        label={t('transfers.toName', { name: payee.name })}
        amountCents={amountCents}
        note={describeTiming(draft, account)}
        confirmLabel={t(isScheduled ? 'bills.pay.confirmLater' : 'bills.pay.confirmNow', {
          amount,
        })}
        action={action}
        onConfirm={submitPayment}
      >
        <PaymentSummary payee={payee} sendOn={sendOn}>
          <SourceSummary draft={draft} account={account} />
        </PaymentSummary>
      </ReviewScreen>
    );
  }
  return (
    <>
      <PaymentForm {...{ form, draft, payee, account, goals }} onReview={review.openReview} />
      {review.discardSheet}
    </>
  );
}
