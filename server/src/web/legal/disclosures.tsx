import type { ReactElement } from 'react';
import type { Settings } from '@/config';
import { LegalPage } from './legal-page';

export function DisclosuresPage({
  config,
  bankName,
}: {
  config: Settings;
  bankName: string;
}): ReactElement {
  return (
    <LegalPage
      name="disclosures"
      config={config}
      summary={`Paidwick is not a bank. Your Paidwick account is held at ${bankName}, Member FDIC, where deposits are insured up to $250,000.`}
    >
      <h2>What is covered</h2>
      <p>
        FDIC insurance covers only the failure of {bankName}. The limit is $250,000 for each
        depositor in each ownership category. Your savings goals count toward it, and so does other
        money that you hold at that bank in the same category.
      </p>

      <h2>Pass-through conditions apply</h2>
      <p>
        The insurance reaches you only if the FDIC’s pass-through conditions are met. The bank’s
        records must show that the money is held for Paidwick’s customers, and its records or ours
        must show who you are and how much is yours.
      </p>

      <h2>What is not covered</h2>
      <ul>
        <li>The failure of Paidwick itself.</li>
        <li>
          <a href="/legal/protection-terms">Invoice protection</a>, which is not insured.
        </li>
        <li>Payments that have not reached your account yet.</li>
        <li>Losses from fraud, theft or disputes.</li>
        <li>Money in a linked bank, which has that bank’s own coverage.</li>
      </ul>
    </LegalPage>
  );
}
