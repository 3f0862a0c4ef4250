import type { ReactElement } from 'react';
import type { Settings } from '@/config';
import { LegalPage } from './legal-page';

export function PrivacyPage({ config }: { config: Settings }): ReactElement {
  return (
    <LegalPage
      name="privacy"
      config={config}
      summary="We collect what we need to run your account and meet the law. Paidwick has no advertising or tracking, and our database holds no card numbers or Social Security numbers."
    >
      <h2>What we collect</h2>
      <ul>
        <li>Your email, legal name, date of birth, address, time zone and business details.</li>
        <li>Your balances and transactions, including those of the banks that you link.</li>
        <li>The clients, invoices, payees, filings and dispute evidence that you add.</li>
        <li>
          The names of your signed-in devices, and a token for notifications if you allow them.
        </li>
      </ul>

      <h2>What goes to a vault instead</h2>
      <p>
        Your SSN or ITIN passes through us once, to our identity and vault partners. Your clients
        type their card and bank numbers straight into the vault’s own fields. We keep a reference
        to each, and the last four digits of a payment method.
      </p>

      <h2>Who we share it with</h2>
      <ul>
        <li>Our partner bank and identity partner, to open and run your account.</li>
        <li>Our bank-link and bill-payment partners, when you link a bank or pay a bill.</li>
        <li>The card processor and card networks, for payments and dispute evidence.</li>
        <li>Our filing partner, the state and the IRS, when you form a company.</li>
        <li>Email and notification services, to deliver messages.</li>
        <li>Authorities, when the law requires it.</li>
      </ul>
      <p>
        Our staff see the records that they review, such as a protection request, a filing or a
        dispute. Each decision is logged.
      </p>

      <h2>If you pay someone who uses Paidwick</h2>
      <p>
        They see your name, email, what you paid, and when you opened their invoice. They never see
        your full card or bank number. A payment method is saved only if you agree, and every
        receipt for a recurring payment has a link to cancel it.
      </p>

      <h2>On your phone</h2>
      <p>
        The app keeps recent balances and your drafts so that it works offline, and erases them when
        you sign out. It uses the camera, photos and files only when you choose something to attach.
        Face and fingerprint data never leave your phone.
      </p>

      <h2>Deleting your data</h2>
      <p>
        You can delete your account in Settings. We then stop your plans, revoke your links and
        devices, and erase your personal data. We keep the financial and identity records that the
        law requires, and the app lists them before you confirm.
      </p>
    </LegalPage>
  );
}
