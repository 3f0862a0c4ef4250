import type { Response } from 'express';
import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import { formatLongDate } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { listCharges } from '@/modules/charges/charges';
import { buildConsentText } from '@/modules/charges/checkout';
import { hasReceipt } from '@/modules/charges/receipt-pdf';
import type { Charge } from '@/modules/charges/schemas';
import { calculateAmountDueCents, getInvoiceRow } from '@/modules/invoices/invoice-rows';
import type { InvoiceRow } from '@/modules/invoices/tables';
import type { UserRow } from '@/modules/users/tables';
import { getUserRow } from '@/modules/users/users';
import { sendPage } from '../page';
import { PendingOutcome, Receipt } from './charge-outcomes';
import { InvoiceLines } from './invoice-lines';
import { Headline, Outcome, PayLayout } from './layout';
import { findLogoPath } from './logo';
import { getFrameOrigin, listVaultFrames, PaymentForm, type VaultFrame } from './payment-form';

interface InvoicePageProps {
  invoice: InvoiceRow;
  owner: UserRow;
  lastCharge: Charge | undefined;
  replacement: InvoiceRow | undefined;
  frames: VaultFrame[];
  hasChanged: boolean;
}

function InvoiceSummary({ invoice }: { invoice: InvoiceRow }): ReactElement {
  const isPaid = invoice.status === 'paid';
  const dueText = `${invoice.status === 'overdue' ? 'Was due' : 'Due'} ${formatLongDate(invoice.dueDate)}`;
  return (
    <>
      <Headline
        amountCents={isPaid ? invoice.totalCents : calculateAmountDueCents(invoice)}
        currency={invoice.currency}
      >
        {isPaid ? 'Paid in full' : dueText}
        {invoice.poNumber && ` · PO ${invoice.poNumber}`}
        {' · '}
        <a href={`/pay/${invoice.payToken}/pdf`}>Download PDF</a>
      </Headline>
      <InvoiceLines invoice={invoice} />
      {invoice.notes && (
        <p className="muted user-text" dir="auto">
          {invoice.notes}
        </p>
      )}
    </>
  );
}

function VoidOutcome({ invoice, replacement }: InvoicePageProps): ReactElement {
  if (!replacement?.payToken) {
    return (
      <Outcome icon="info" tone="muted" title="This invoice was canceled">
        There's nothing to pay. For questions, write to{' '}
        <a href={`mailto:${invoice.businessEmail}`}>{invoice.businessEmail}</a>.
      </Outcome>
    );
  }
  return (
    <>
      <Outcome icon="info" tone="primary" title="This invoice was replaced">
        {invoice.businessName} sent {replacement.number} in its place.
      </Outcome>
      <a className="button" href={`/pay/${replacement.payToken}`}>
        Open {replacement.number}
      </a>
    </>
  );
}

function InvoiceState(props: InvoicePageProps): ReactElement {
  const { invoice, owner, lastCharge } = props;
  if (invoice.status === 'void') return <VoidOutcome {...props} />;
  if (lastCharge?.status === 'pending') return <PendingOutcome charge={lastCharge} />;
  if (invoice.status === 'paid') {
    return (
      <>
        <Outcome icon="check" tone="success" title="Invoice paid">
          Thank you. {invoice.businessName} has received your payment.
        </Outcome>
        {lastCharge && hasReceipt(lastCharge) && (
          <Receipt charge={lastCharge} owner={owner} pdfPath={`/pay/${invoice.payToken}/receipt`} />
        )}
      </>
    );
  }
  const amountDueCents = calculateAmountDueCents(invoice);
  return (
    <PaymentForm
      frames={props.frames}
      businessName={invoice.businessName}
      amountCents={amountDueCents}
      buttonLabel={`Pay ${formatAmount(amountDueCents, invoice.currency)}`}
      consentText={buildConsentText(owner)}
      isConsentRequired={false}
      lastCharge={lastCharge}
      hasChanged={props.hasChanged}
    />
  );
}

export async function findLastCharge(
  { db }: Dependencies,
  { userId, id: invoiceId }: InvoiceRow,
): Promise<Charge | undefined> {
  return (await listCharges(db, { userId, invoiceId, limit: 1 })).items[0];
}

/** A reissue that corrects the recipient is not shown to the first, wrong recipient. */
async function findReplacement(
  { db }: Dependencies,
  { userId, replacedById, clientId }: InvoiceRow,
): Promise<InvoiceRow | undefined> {
  if (!replacedById) return undefined;
  const replacement = await getInvoiceRow(db, { userId, id: replacedById });
  return replacement.clientId === clientId ? replacement : undefined;
}

export async function sendInvoicePage(
  dependencies: Dependencies,
  response: Response,
  { invoice, hasChanged }: Pick<InvoicePageProps, 'invoice' | 'hasChanged'>,
): Promise<void> {
  const [owner, lastCharge, replacement, frames, logoPath] = await Promise.all([
    getUserRow(dependencies.db, invoice.userId),
    findLastCharge(dependencies, invoice),
    findReplacement(dependencies, invoice),
    listVaultFrames(dependencies, { country: invoice.clientCountry, currency: invoice.currency }),
    findLogoPath(dependencies.db, { userId: invoice.userId, pagePath: `/pay/${invoice.payToken}` }),
  ]);
  sendPage(
    response,
    <PayLayout
      businessName={invoice.businessName}
      logoPath={logoPath}
      subtitle={`Invoice ${invoice.number} for ${invoice.clientName}`}
      isDemo={dependencies.config.isDemo}
      summary={invoice.status !== 'void' && <InvoiceSummary invoice={invoice} />}
    >
      <InvoiceState {...{ invoice, owner, lastCharge, replacement, frames, hasChanged }} />
    </PayLayout>,
    { frameOrigin: getFrameOrigin(frames) },
  );
}
