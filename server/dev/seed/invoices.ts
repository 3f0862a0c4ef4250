import moment from 'moment';
import { getOnlyRow } from '@/db/database';
import { voidInvoice } from '@/modules/invoice-payments/voiding';
import { getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { listInvoices } from '@/modules/invoices/list';
import type { Invoice, InvoiceInput } from '@/modules/invoices/schemas';
import { markInvoiceViewed } from '@/modules/invoices/timeline';
import { rejectProtection, writeOffProtection } from '@/modules/protections/review';
import { payInvoice } from '../scenarios/charges';
import { createDraftInvoice, createSentInvoice } from '../scenarios/invoices';
import {
  approveAsStaff,
  createOutsidePayment,
  createProtectionRequest,
} from '../scenarios/protections';
import { createStaffUser } from '../scenarios/staff';
import type { DemoOwner } from './demo-owner';
import { PROJECTS, type Line, type Project } from './projects';

const RETAINER_MONTH_COUNT = 10;
const LAST_RETAINER_DAYS_AGO = 20;
const RETAINER_PAYMENT_DELAY_DAYS = 5;

function buildItems(lines: Line[]): InvoiceInput['items'] {
  return lines.map(([desc, qty, unitCents]) => ({ desc, qty, unitCents }));
}

async function viewPayPage({ sandbox, userId }: DemoOwner, id: string): Promise<void> {
  const { dependencies } = sandbox;
  await markInvoiceViewed(dependencies, await getInvoiceRow(dependencies.db, { userId, id }));
}

/** Staff decide the day after the request. A request with no decision dates from yesterday. */
function scheduleProtection(owner: DemoOwner, project: Project, invoiceId: string): void {
  const { sandbox, timeline, userId } = owner;
  const { sentDaysAgo, protection, outcome } = project;
  if (!protection) return;
  const { option, decision } = protection;
  timeline.schedule(decision ? sentDaysAgo : 1, async () => {
    const { id } = await createProtectionRequest(sandbox, { userId, invoiceId, option });
    const { staffUserId } = await createStaffUser(sandbox);
    if (decision === 'approved') {
      timeline.schedule(sentDaysAgo - 1, () => approveAsStaff(sandbox, id));
    }
    if (decision === 'rejected') {
      const reason = "We couldn't confirm this client's company registration.";
      timeline.schedule(sentDaysAgo - 1, () =>
        rejectProtection(sandbox.dependencies, { id, staffUserId, reason }),
      );
    }
    if (outcome?.kind === 'write_off') {
      const reason = 'The client has stopped trading.';
      timeline.schedule(sentDaysAgo - outcome.afterDays, () =>
        writeOffProtection(sandbox.dependencies, { id, staffUserId, reason }),
      );
    }
  });
}

function scheduleOutcome(owner: DemoOwner, project: Project, invoice: Invoice): void {
  const { sandbox, timeline, userId, runAsOwner } = owner;
  if (!project.outcome) return;
  const { kind, afterDays } = project.outcome;
  const { id: invoiceId, totalCents: amountCents } = invoice;
  timeline.schedule(project.sentDaysAgo - afterDays, async () => {
    if (kind === 'card') await payInvoice(sandbox, { invoiceId });
    if (kind === 'bank') await payInvoice(sandbox, { invoiceId, fieldSet: 'us_bank' });
    if (kind === 'check') await createOutsidePayment(sandbox, { userId, invoiceId, amountCents });
    if (kind === 'void') {
      await runAsOwner((transaction) =>
        voidInvoice(transaction, { id: invoiceId, isReissued: false }),
      );
    }
  });
}

async function sendProjectInvoice(owner: DemoOwner, project: Project): Promise<void> {
  const { sandbox, timeline, userId, ensureClientId } = owner;
  const { sentDaysAgo, termDayCount = 30, currency, notes, poNumber } = project;
  const invoice = await createSentInvoice(sandbox, {
    userId,
    clientId: await ensureClientId(project.client),
    items: buildItems(project.lines),
    dueDate: timeline.getDate(sentDaysAgo - termDayCount),
    currency,
    notes,
    poNumber,
  });
  scheduleProtection(owner, project, invoice.id);
  timeline.schedule(sentDaysAgo - 2, () => viewPayPage(owner, invoice.id));
  scheduleOutcome(owner, project, invoice);
}

async function payRetainer(owner: DemoOwner): Promise<void> {
  const { sandbox, userId, ensureClientId } = owner;
  const clientId = await ensureClientId('juniper');
  const { items } = await listInvoices(sandbox.dependencies.db, {
    userId,
    clientId,
    status: 'sent',
    limit: 1,
  });
  const { id: invoiceId } = getOnlyRow(items);
  await viewPayPage(owner, invoiceId);
  await payInvoice(sandbox, { invoiceId });
}

/** The owner sends the first invoice, and the series sends the others. */
function scheduleRetainer(owner: DemoOwner): void {
  const { sandbox, timeline, userId, ensureClientId } = owner;
  const anchor = moment
    .utc(timeline.getDate(LAST_RETAINER_DAYS_AGO))
    .subtract(RETAINER_MONTH_COUNT - 1, 'months');
  const getSentDaysAgo = (monthIndex: number) =>
    timeline.getDaysAgo(anchor.clone().add(monthIndex, 'months').format('YYYY-MM-DD'));

  timeline.schedule(getSentDaysAgo(0), async () =>
    createSentInvoice(sandbox, {
      userId,
      clientId: await ensureClientId('juniper'),
      items: buildItems([['Design retainer: class schedule, posters and newsletter', 1, 90_000]]),
      dueDate: timeline.getDate(getSentDaysAgo(0) - 14),
      recurring: 'monthly',
    }),
  );
  for (let index = 0; index < RETAINER_MONTH_COUNT; index += 1) {
    timeline.schedule(getSentDaysAgo(index) - RETAINER_PAYMENT_DELAY_DAYS, () =>
      payRetainer(owner),
    );
  }
}

export function scheduleInvoices(owner: DemoOwner): void {
  const { sandbox, timeline, userId, ensureClientId } = owner;
  for (const project of PROJECTS) {
    timeline.schedule(project.sentDaysAgo, () => sendProjectInvoice(owner, project));
  }
  scheduleRetainer(owner);
  timeline.schedule(2, async () =>
    createDraftInvoice(sandbox, {
      userId,
      clientId: await ensureClientId('tidewater'),
      items: buildItems([['Field guide layout, hours', 14.5, 12_500]]),
    }),
  );
}
