import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreatePaymentLink } from '@/hooks/charges/use-create-payment-link';
import { useBackStep } from '@/hooks/use-back-step';
import { useMoneyAction, type MoneyActionState } from '@/hooks/use-money-action';
import type { ChargeChannel, ChargeDraft } from '@/lib/charges/charge-draft';
import { useDeviceServices } from '@/lib/device/services';
import { formatAmount } from '@/shared/amounts';
import { ChargeResult, PlanResult } from './charge-result';
import { ChargeReview } from './charge-review';
import { PaymentLink } from './payment-link';
import { ReaderPayment } from './reader-payment';

/** Takes a draft from its review to its receipt, by whichever way the client pays. */
export function ChargeCheckout({
  draft,
  onEdit,
}: {
  draft: ChargeDraft;
  onEdit(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { reader } = useDeviceServices();
  const [isUsingReader, setIsUsingReader] = useState(false);
  const charging = useMoneyAction('createCharge');
  const planning = useMoneyAction('createPlan');
  const linking = useCreatePaymentLink();

  const { client, amountCents, interval, description } = draft;
  const body = { clientId: client.id, amountCents, description };
  const summary = t('charges.review.summary', {
    amount: formatAmount(amountCents),
    name: client.name,
  });
  const declineReason = charging.result?.failureReason ?? null;
  const acceptedCharge = declineReason ? undefined : charging.result;
  const action: MoneyActionState = {
    isPending: charging.isPending || planning.isPending || linking.isPending,
    isChecking: charging.isChecking || planning.isChecking,
    error: charging.error ?? planning.error ?? linking.error,
  };

  // Once a request is under way, going back leaves the screen: an edited copy could charge twice.
  const isSubmitted =
    action.isPending || Boolean(acceptedCharge ?? planning.result ?? linking.data);
  useBackStep(!isSubmitted, isUsingReader ? () => setIsUsingReader(false) : onEdit);

  function submitChannel(channel: ChargeChannel): void {
    for (const request of [charging, planning, linking]) request.reset();
    if (channel === 'reader') setIsUsingReader(true);
    else if (channel !== 'saved')
      linking.mutate({ body: { ...body, interval, sendEmail: channel === 'email' } });
    else if (interval) planning.submit({ summary, variables: { body: { ...body, interval } } });
    else charging.submit({ summary, variables: { body } });
  }

  if (acceptedCharge)
    return <ChargeResult chargeId={acceptedCharge.id} initialCharge={acceptedCharge} />;
  if (planning.result) return <PlanResult plan={planning.result} />;
  if (linking.data) return <PaymentLink id={linking.data.id} initialRequest={linking.data} />;
  if (isUsingReader && reader) {
    return (
      <ReaderPayment
        {...{ reader, draft, action, declineReason }}
        onCardRead={(readerToken) =>
          charging.submit({ summary, variables: { body: { ...body, readerToken } } })
        }
        onCancel={() => setIsUsingReader(false)}
      />
    );
  }
  return <ChargeReview {...{ draft, action, declineReason }} onSubmit={submitChannel} />;
}
