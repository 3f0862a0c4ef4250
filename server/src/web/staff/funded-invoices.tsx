import { Router } from 'express';
import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import { countDaysBetween, formatLongDate, getLocalDate } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { getFundedTotals, listQueue, type QueueItem } from '@/modules/protections/queues';
import { getWriteOffDate, writeOffProtection } from '@/modules/protections/review';
import { POLICY } from '@/policy';
import { Badge, EmptyState, FactList, QUEUE_ROW_COUNT, QueueCard } from './components';
import { createDecisionHandler, DecisionForm } from './decisions';
import { sendStaffPage } from './layout';
import { formatOwnerDate, OwnerLink } from './owner-facts';
import { ClientActivity } from './protection-request';
import type { StaffSection } from './section';

function OverdueBadge({ dayCount }: { dayCount: number }): ReactElement {
  if (dayCount <= 0) return <Badge tone="muted">Not overdue</Badge>;
  const tone = dayCount >= POLICY.protection.writeOffOverdueDays ? 'error' : 'warning';
  return <Badge tone={tone}>{dayCount === 1 ? '1 day' : `${dayCount} days`} overdue</Badge>;
}

function FundedInvoiceCard({ item, now }: { item: QueueItem; now: Date }): ReactElement {
  const { protection, invoice, owner } = item;
  const today = getLocalDate(now, owner.timeZone);
  const writeOffDate = getWriteOffDate(invoice);
  const fundingFacts = [
    { label: 'Funded', value: protection.fundedAt && formatOwnerDate(protection.fundedAt, owner) },
    { label: 'Amount', value: formatAmount(protection.fundedCents) },
    { label: 'Write-off from', value: formatLongDate(writeOffDate) },
  ];
  const clientFacts = [
    { label: 'Due', value: formatLongDate(invoice.dueDate) },
    { label: 'Email', value: invoice.clientEmail },
    { label: 'This invoice', value: <ClientActivity {...item} /> },
  ];
  const action = `/staff/funded-invoices/${protection.id}/write-off`;
  return (
    <QueueCard
      title={invoice.clientName}
      subtitle={
        <>
          {invoice.number} from <OwnerLink owner={owner} />
        </>
      }
      amount={formatAmount(protection.outstandingCents)}
      badge={<OverdueBadge dayCount={countDaysBetween(invoice.dueDate, today)} />}
      facts={
        <>
          <FactList title="Funding" facts={fundingFacts} />
          <FactList title="Client" facts={clientFacts} />
        </>
      }
    >
      {today >= writeOffDate && (
        <DecisionForm
          hint="Required. Only staff read it."
          choices={[{ label: 'Write off', action, variant: 'destructive', requiresReason: true }]}
        />
      )}
    </QueueCard>
  );
}

function createRouter(dependencies: Dependencies): Router {
  const { db, clock } = dependencies;
  return Router()
    .get('/', async (_request, response) => {
      const items = await listQueue(db, { state: 'funded', limit: QUEUE_ROW_COUNT });
      const { invoiceCount, outstandingCents } = await getFundedTotals(db);
      await sendStaffPage(response, {
        title: 'Funded and unpaid',
        description: `Clients owe us ${formatAmount(outstandingCents)}. An invoice can be written off from ${POLICY.protection.writeOffOverdueDays} days overdue.`,
        content: (
          <>
            {items.length === 0 && (
              <EmptyState title="Nothing outstanding" message="No funded invoice is unpaid." />
            )}
            {items.map((item) => (
              <FundedInvoiceCard key={item.protection.id} item={item} now={clock.now()} />
            ))}
            {invoiceCount > items.length && (
              <p className="caption">
                Showing the {items.length} earliest due dates of {invoiceCount} invoices.
              </p>
            )}
          </>
        ),
      });
    })
    .post(
      '/:id/write-off',
      createDecisionHandler(async (decision) => {
        const { outstandingCents } = await writeOffProtection(dependencies, decision);
        return `${formatAmount(outstandingCents)} was written off. The owner keeps the money.`;
      }),
    );
}

export const fundedInvoiceSection: StaffSection = {
  path: '/funded-invoices',
  title: 'Funded invoices',
  createRouter,
};
