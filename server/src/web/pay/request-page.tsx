import type { Response } from 'express';
import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import type { Dependencies } from '@/dependencies';
import { INTERVAL_UNITS } from '@/intervals';
import { getCharge } from '@/modules/charges/charges';
import { buildConsentText, isConsentRequired } from '@/modules/charges/checkout';
import { getPaymentRequest } from '@/modules/charges/payment-requests';
import type { Charge, PaymentRequest } from '@/modules/charges/schemas';
import type { PaymentRequestRow } from '@/modules/charges/tables';
import { getClientRow } from '@/modules/clients/clients';
import type { UserRow } from '@/modules/users/tables';
import { getBusinessName, getUserRow } from '@/modules/users/users';
import { sendPage } from '../page';
import { PendingOutcome, Receipt } from './charge-outcomes';
import { DetailList, Headline, Outcome, PayLayout } from './layout';
import { findLogoPath } from './logo';
import { getFrameOrigin, listVaultFrames, PaymentForm, type VaultFrame } from './payment-form';

interface RequestPageProps {
  request: PaymentRequest;
  owner: UserRow;
  charge: Charge | undefined;
  frames: VaultFrame[];
  hasChanged: boolean;
}

function RequestSummary({ request }: { request: PaymentRequest }): ReactElement {
  const { amountCents, interval, description } = request;
  return (
    <>
      {amountCents ? (
        <Headline amountCents={amountCents} currency="USD">
          {interval
            ? `Every ${INTERVAL_UNITS[interval]}. You can cancel from any receipt.`
            : 'One-time payment'}
        </Headline>
      ) : (
        <div>
          <h2>Save a payment method</h2>
          <p className="caption">Nothing is charged today.</p>
        </div>
      )}
      {description && <DetailList rows={[{ label: 'For', value: description }]} />}
    </>
  );
}

function CompletedOutcome({ request, owner, charge }: RequestPageProps): ReactElement {
  const businessName = getBusinessName(owner);
  if (!charge) {
    return (
      <Outcome icon="check" tone="success" title="Payment method saved">
        {businessName} can now use it. You can close this page.
      </Outcome>
    );
  }
  if (charge.status === 'pending') return <PendingOutcome charge={charge} />;
  if (charge.status === 'failed') {
    return (
      <Outcome icon="info" tone="muted" title="The first payment didn't go through">
        {charge.failureReason} Your payment method is saved, and {businessName} has been told.
      </Outcome>
    );
  }
  return (
    <>
      <Outcome icon="check" tone="success" title="Payment received">
        Thank you. We emailed a receipt to {request.clientEmail}.
      </Outcome>
      <Receipt charge={charge} owner={owner} pdfPath={`${new URL(request.url).pathname}/receipt`} />
    </>
  );
}

function RequestState(props: RequestPageProps): ReactElement {
  const { request, owner } = props;
  const businessName = getBusinessName(owner);
  if (request.status === 'completed') return <CompletedOutcome {...props} />;
  if (request.status !== 'open') {
    const title = request.status === 'expired' ? 'This link has expired' : 'This link was canceled';
    return (
      <Outcome icon="info" tone="muted" title={title}>
        If you still need to pay, ask {businessName} for a new one.
      </Outcome>
    );
  }
  const { amountCents, interval } = request;
  const period = interval ? ` every ${INTERVAL_UNITS[interval]}` : '';
  return (
    <PaymentForm
      frames={props.frames}
      businessName={businessName}
      amountCents={amountCents ?? 0}
      buttonLabel={
        amountCents ? `Pay ${formatAmount(amountCents)}${period}` : 'Save payment method'
      }
      consentText={buildConsentText(owner, request)}
      isConsentRequired={isConsentRequired(request)}
      lastCharge={props.charge}
      hasChanged={props.hasChanged}
    />
  );
}

export async function sendRequestPage(
  dependencies: Dependencies,
  response: Response,
  { row, hasChanged }: { row: PaymentRequestRow; hasChanged: boolean },
): Promise<void> {
  const { db, config, clock } = dependencies;
  const { userId, chargeId } = row;
  const [request, owner, { country }, charge] = await Promise.all([
    getPaymentRequest({ db, config, userId, now: clock.now() }, row.id),
    getUserRow(db, userId),
    getClientRow(db, { userId, id: row.clientId }),
    chargeId ? getCharge(db, { userId, id: chargeId }) : undefined,
  ]);
  const frames = await listVaultFrames(dependencies, { country, currency: 'USD' });
  const logoPath = await findLogoPath(db, { userId, pagePath: new URL(request.url).pathname });
  sendPage(
    response,
    <PayLayout
      businessName={getBusinessName(owner)}
      logoPath={logoPath}
      subtitle={`Request for ${request.clientName}`}
      isDemo={config.isDemo}
      summary={request.status === 'open' && <RequestSummary request={request} />}
    >
      <RequestState {...{ request, owner, charge, frames, hasChanged }} />
    </PayLayout>,
    { frameOrigin: getFrameOrigin(frames) },
  );
}
