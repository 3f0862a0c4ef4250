import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import type { Currency } from '@shared/currencies';
import type { Dependencies } from '@/dependencies';
import type { Charge } from '@/modules/charges/schemas';
import type { VaultFieldSet } from '@/providers/vault';
import { Icon } from './icon';
import { Outcome } from './layout';

export interface VaultFrame {
  fieldSet: VaultFieldSet;
  url: string;
}

interface PaymentFormProps {
  frames: VaultFrame[];
  businessName: string;
  /** The amount that the page shows. The server refuses the payment if another amount is due. */
  amountCents: number;
  buttonLabel: string;
  consentText: string;
  isConsentRequired: boolean;
  lastCharge: Charge | undefined;
  /** An attempt was refused because the page was out of date. */
  hasChanged: boolean;
}

export async function listVaultFrames(
  { providers }: Dependencies,
  payer: { country: string; currency: Currency },
): Promise<VaultFrame[]> {
  const fieldSets = await providers.cardProcessor.listFieldSets(payer);
  return fieldSets.map((fieldSet) => ({ fieldSet, url: providers.vault.getFieldsUrl(fieldSet) }));
}

/** The origin that the page's content security policy lets into its frames. */
export function getFrameOrigin([frame]: VaultFrame[]): string | undefined {
  return frame && new URL(frame.url).origin;
}

function MethodSwitch({ frames }: { frames: VaultFrame[] }): ReactElement {
  return (
    <fieldset className="method-switch" aria-label="Payment method" hidden={frames.length === 1}>
      {frames.map(({ fieldSet }, index) => (
        <label key={fieldSet}>
          <input type="radio" name="fieldSet" value={fieldSet} defaultChecked={index === 0} />
          <Icon name={fieldSet === 'card' ? 'card' : 'bank'} />
          {fieldSet === 'card' ? 'Card' : 'Bank account'}
        </label>
      ))}
    </fieldset>
  );
}

/** pay.js loads the frames, enables the button and submits the vault's token. */
export function PaymentForm(props: PaymentFormProps): ReactElement {
  const { frames, businessName, lastCharge } = props;
  if (frames.length === 0) {
    return (
      <Outcome icon="info" tone="muted" title="Online payment isn't available">
        We can't take payments from your country. Ask {businessName} for another way to pay.
      </Outcome>
    );
  }
  return (
    <form id="payment-form" className="stack" data-amount-cents={props.amountCents}>
      {props.hasChanged && (
        <p className="notice tone-warning">
          This page changed while you had it open, so you weren't charged. Check the amount and try
          again.
        </p>
      )}
      {lastCharge?.status === 'failed' && (
        <p className="notice tone-warning">
          Your last payment didn't go through. {lastCharge.failureReason}
        </p>
      )}
      {lastCharge && lastCharge.refundedCents > 0 && (
        <p className="notice tone-primary">
          {businessName} refunded {formatAmount(lastCharge.refundedCents, lastCharge.currency)} to{' '}
          {lastCharge.methodLabel}. Check with them before you pay again.
        </p>
      )}
      <noscript className="notice tone-warning">Turn on JavaScript to pay on this page.</noscript>
      <MethodSwitch frames={frames} />
      {frames.map(({ fieldSet, url }, index) => (
        <iframe
          key={fieldSet}
          className="vault-frame"
          title={fieldSet === 'card' ? 'Card details' : 'Bank account details'}
          data-src={url}
          data-field-set={fieldSet}
          hidden={index > 0}
        />
      ))}
      <label className="consent">
        <input type="checkbox" name="hasConsent" required={props.isConsentRequired} />
        {props.consentText}
      </label>
      <p className="notice tone-error" role="alert" hidden />
      <button className="button" disabled>
        {props.buttonLabel}
      </button>
      {frames.map(({ fieldSet }, index) => (
        <p
          key={fieldSet}
          className="caption assurance"
          data-field-set={fieldSet}
          hidden={index > 0}
        >
          <Icon name="lock" />
          {fieldSet === 'card'
            ? `${businessName} never sees your card details.`
            : `By continuing, you allow ${businessName} to debit this account. They never see its number.`}
        </p>
      ))}
    </form>
  );
}
