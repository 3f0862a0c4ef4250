import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import { formatLongDate } from '@/dates';
import type { InvoiceRow } from '@/modules/invoices/tables';
import { calculateFunding } from '@/modules/protections/funding';
import type { InvoiceHistory } from '@/modules/protections/history';
import { OPTION_NAMES } from '@/modules/protections/offer';
import type { QueueItem } from '@/modules/protections/queues';
import { Badge, FactList, QueueCard, type Fact } from './components';
import { DecisionForm } from './decisions';
import {
  AccountBadge,
  buildHistoryFacts,
  buildOwnerFacts,
  formatOwnerDate,
  OwnerLink,
  type OwnerRecord,
} from './owner-facts';

const PREVIEW_LINE_COUNT = 3;

export interface ProtectionRequest extends QueueItem {
  ownerRecord: OwnerRecord;
  clientHistory: InvoiceHistory;
}

/** Whether the client has opened the pay page, or is already paying. */
export function ClientActivity({ invoice, owner }: QueueItem): ReactElement {
  if (invoice.isPaymentProcessing) return <Badge tone="primary">Payment processing</Badge>;
  if (!invoice.viewedAt) return <Badge tone="warning">Not viewed</Badge>;
  return (
    <>
      <Badge tone="success">Viewed</Badge> {formatOwnerDate(invoice.viewedAt, owner)}
    </>
  );
}

function buildInvoiceFacts({ protection, invoice, owner }: QueueItem): Fact[] {
  const { fundedCents, feeCents } = calculateFunding(protection, invoice);
  const { guaranteeDate, feeBasisPoints } = protection;
  return [
    { label: 'Requested', value: formatOwnerDate(protection.createdAt, owner) },
    { label: 'Due', value: formatLongDate(invoice.dueDate) },
    { label: 'Total', value: formatAmount(invoice.totalCents, invoice.currency) },
    { label: 'Already paid', value: formatAmount(invoice.paidCents, invoice.currency) },
    { label: `Fee (${feeBasisPoints / 100}%)`, value: formatAmount(feeCents) },
    { label: 'Owner receives', value: formatAmount(fundedCents - feeCents) },
    { label: 'Funding', value: guaranteeDate ? formatLongDate(guaranteeDate) : 'On approval' },
  ];
}

function LinePreview({ invoice, pdfPath }: { invoice: InvoiceRow; pdfPath: string }): ReactElement {
  const hiddenLineCount = invoice.items.length - PREVIEW_LINE_COUNT;
  return (
    <div className="line-preview">
      <div className="spread">
        <h3>Billed for</h3>
        <a href={pdfPath}>Invoice PDF</a>
      </div>
      {invoice.items.slice(0, PREVIEW_LINE_COUNT).map(({ desc, qty, unitCents }, index) => (
        <p key={index} className="spread">
          <span className="muted clamped">{desc}</span>
          <span className="amount">
            {qty} × {formatAmount(unitCents, invoice.currency)}
          </span>
        </p>
      ))}
      {hiddenLineCount > 0 && <p className="caption">And {hiddenLineCount} more in the PDF</p>}
    </div>
  );
}

export function ProtectionRequestCard({ request }: { request: ProtectionRequest }): ReactElement {
  const { protection, invoice, owner, ownerRecord, clientHistory } = request;
  const path = `/staff/protections/${protection.id}`;
  const accountStatus = ownerRecord.account?.status;
  const clientFacts = [
    { label: 'Email', value: invoice.clientEmail },
    { label: 'This invoice', value: <ClientActivity {...request} /> },
    ...buildHistoryFacts(clientHistory),
  ];
  return (
    <QueueCard
      title={invoice.clientName}
      subtitle={
        <>
          {invoice.number} from <OwnerLink owner={owner} />{' '}
          {accountStatus !== 'active' && <AccountBadge status={accountStatus} />}
        </>
      }
      amount={formatAmount(calculateFunding(protection, invoice).fundedCents)}
      badge={<Badge tone="primary">{OPTION_NAMES[protection.option]}</Badge>}
      facts={
        <>
          <FactList title="Invoice" facts={buildInvoiceFacts(request)} />
          <FactList title="Owner" facts={buildOwnerFacts(owner, ownerRecord)} />
          <FactList title={`Client (${invoice.clientCountry})`} facts={clientFacts} />
        </>
      }
    >
      <LinePreview invoice={invoice} pdfPath={`${path}/invoice`} />
      <DecisionForm
        hint="Required to reject. The owner reads a rejection's reason."
        choices={[
          {
            label: 'Reject',
            action: `${path}/reject`,
            variant: 'destructive',
            requiresReason: true,
          },
          {
            label: protection.option === 'immediate' ? 'Approve and fund' : 'Approve',
            action: `${path}/approve`,
          },
        ]}
      />
    </QueueCard>
  );
}
