import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import { buildReceiptRows } from '@/modules/charges/receipts';
import type { Charge } from '@/modules/charges/schemas';
import type { UserRow } from '@/modules/users/tables';
import { DetailList, Outcome } from './layout';

export function PendingOutcome({ charge }: { charge: Charge }): ReactElement {
  const amount = formatAmount(charge.amountCents, charge.currency);
  if (charge.method === 'bank' && charge.providerRef) {
    return (
      <Outcome icon="clock" tone="primary" title="Payment processing">
        {amount} is on its way from {charge.methodLabel}. Bank payments take a few business days,
        and we'll email your receipt when it arrives.
      </Outcome>
    );
  }
  // pay.js reloads the page while this attribute is present.
  return (
    <div data-awaits-confirmation>
      <Outcome icon="clock" tone="primary" title="Confirming your payment">
        We're checking on your payment of {amount}. There's no need to pay again.
      </Outcome>
    </div>
  );
}

export function Receipt(props: { charge: Charge; owner: UserRow; pdfPath: string }): ReactElement {
  return (
    <>
      <DetailList rows={buildReceiptRows(props.charge, props.owner)} />
      <a className="button secondary" href={props.pdfPath}>
        Download receipt
      </a>
    </>
  );
}
