import type { ReactElement } from 'react';
import type { Settings } from '@/config';
import { POLICY } from '@/policy';
import { FeeTable, PAYMENT_FEES, PROTECTION_FEES } from './fee-table';
import { LegalPage } from './legal-page';

export function TermsPage({ config }: { config: Settings }): ReactElement {
  const { bank, plans } = POLICY;
  return (
    <LegalPage
      name="terms"
      config={config}
      summary="Paidwick lets you bank, invoice and take payments for your own business. You pay when you take a payment, protect an invoice or get a dispute, and every fee is listed here."
    >
      <h2>Who can use Paidwick</h2>
      <p>
        You must be 18 or older, have a U.S. address and an SSN or ITIN, and pass our identity
        check. You sign in with a code that we email you, so keep your email account and your phone
        secure. You can sign out any device in Settings.
      </p>

      <h2>Fees</h2>
      <FeeTable fees={[...PAYMENT_FEES, ...PROTECTION_FEES]} />
      <p>
        A payment’s fee comes out of that payment, rounded to the nearest cent. Fees are not
        returned when you give a refund or win a dispute.
      </p>

      <h2>Your account</h2>
      <p>
        Paidwick is not a bank. Your account is held at our partner bank, as the{' '}
        <a href="/legal/disclosures">deposit insurance statement</a> explains. Money in savings
        goals stays in that account. Goals help you set money aside; they don’t work out your tax.
      </p>
      <p>
        You can link only bank accounts in your own name. If you have no Paidwick account, we pay
        what you receive to your linked bank, and take refunds and disputes from it.
      </p>

      <h2>Transfers and bills</h2>
      <p>
        Transfers with a linked bank take {bank.minimumAchDays} to {bank.maximumAchDays} bank days.
        One started after {bank.cutoffHour - 12} PM New York time counts from the next bank day. A
        scheduled transfer or bill takes no money until its date, and you can cancel it until then.
        If your balance is short on that date, it fails and we tell you.
      </p>

      <h2>Taking payments</h2>
      <ul>
        <li>Charge only for your own work or goods, and only what your client agreed to pay.</li>
        <li>
          Foreign payments reach you in U.S. dollars at the processor’s rate. Any dollar value we
          show before then is approximate.
        </li>
        <li>
          A recurring plan needs your client’s recorded consent, and they can cancel it from any
          receipt. We retry a declined payment {plans.retryCount} times, {plans.retryIntervalDays}{' '}
          days apart, and then pause the plan.
        </li>
        <li>If your client’s bank returns a payment, we take it back and reopen the invoice.</li>
        <li>
          Invoice protection has <a href="/legal/protection-terms">its own terms</a>.
        </li>
      </ul>

      <h2>Disputes</h2>
      <p>
        When a client disputes a payment, we take its amount and the dispute fee from your balance.
        You can send evidence or accept the dispute until the deadline shown in the app. At the
        deadline we send whatever is attached. The card network decides. If you win, the amount is
        returned; if you lose, the invoice reopens.
      </p>

      <h2>If you owe us money</h2>
      <p>
        A reversal, a dispute or a repayment can take your balance below zero. You can’t send money
        out until it is repaid, and incoming money repays it first.
      </p>

      <h2>Forming a company</h2>
      <p>
        We pass your filing to the state and your EIN request to the IRS. State fees shown in the
        app are estimates. We don’t give legal or tax advice.
      </p>

      <h2>Closing your account</h2>
      <p>
        You can delete your account in Settings once no money is left or owed, nothing is pending
        and no dispute is open. The <a href="/legal/privacy">privacy policy</a> says what happens to
        your data.
      </p>
    </LegalPage>
  );
}
