import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import type { Settings } from '@/config';
import { POLICY } from '@/policy';
import { FeeTable, PROTECTION_FEES } from './fee-table';
import { LegalPage } from './legal-page';

export function ProtectionTermsPage({
  config,
  version,
}: {
  config: Settings;
  version: string;
}): ReactElement {
  const { guaranteeDays, maximumDueDays, clientCapCents } = POLICY.protection;
  return (
    <LegalPage
      name="protection-terms"
      config={config}
      version={version}
      summary="We pay you for a protected invoice, and your client’s payment repays us. If your client never pays, you keep the money."
    >
      <h2>Two ways to protect an invoice</h2>
      <ul>
        <li>
          <strong>Fund now.</strong> Once we approve, we pay you what is unpaid, less the fee.
        </li>
        <li>
          <strong>{guaranteeDays}-day guarantee.</strong> If your client hasn’t paid {guaranteeDays}{' '}
          days after the due date, we pay you what is unpaid on that day, less the fee.
        </li>
      </ul>

      <h2>Which invoices qualify</h2>
      <p>
        You need a Paidwick account. The invoice must be sent, not overdue, and due within{' '}
        {maximumDueDays} days. One client’s open protected invoices, including requests, can total
        up to {formatAmount(clientCapCents)}. We review each request. If we decline, you pay nothing
        and the invoice stays as it was. Each invoice in a recurring series needs its own request.
      </p>

      <h2>Fees</h2>
      <FeeTable fees={PROTECTION_FEES} />
      <p>
        The fee and this version of the terms are fixed when you accept the offer. A foreign invoice
        is quoted in U.S. dollars at that day’s reference rate, and once we have funded it, exchange
        differences are ours.
      </p>
      <p>
        The guarantee’s fee is collected once, when the invoice closes: from your client’s payment,
        from our funding, or from your balance if you record a payment received elsewhere. If your
        client pays online before we fund the invoice, the usual card or bank fee applies too.
        Voiding an invoice before it is funded ends its protection at no charge.
      </p>

      <h2>After we pay you</h2>
      <p>
        Your client pays through the same link. That payment goes to us, however late it comes, and
        you owe no further fee. A funded invoice can’t be voided.
      </p>

      <h2>When you repay us</h2>
      <ul>
        <li>Your client pays you directly. Record it, and we take it from your balance.</li>
        <li>You refund the payment that repaid us.</li>
        <li>You lose a dispute over that payment.</li>
      </ul>
      <p>
        A refund or a lost dispute is taken from your balance once and ends the protection. Anything
        your client pays after that is yours.
      </p>

      <h2>What protection is not</h2>
      <p>
        It is a funding service from Paidwick, not a bank deposit, and the FDIC does not cover it.
        Using it builds your payment history, but it is not an offer or a promise of credit.
      </p>
    </LegalPage>
  );
}
