import type { TimelineStep } from '@/components/ui/timeline';
import type { Invoice, InvoiceEvent } from '@/lib/api/generated';
import { countDaysBetween, formatCalendarDate, formatDateTime, formatShortDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { isInvoiceOpen } from '@/shared/invoice-rules';

type EventKind = InvoiceEvent['kind'];

const DELIVERY_KINDS: EventKind[] = ['sent', 'resent', 'reminded', 'delivery_failed'];
const FAILURE_KINDS: EventKind[] = [
  'delivery_failed',
  'payment_failed',
  'payment_returned',
  'dispute_lost',
  'protection_rejected',
];

// The protection card shows the request's progress and figures, so the timeline omits them.
const OMITTED_KINDS = ['protection_requested', 'protection_approved'] as const;
const KINDS_WITHOUT_DETAIL: EventKind[] = [...DELIVERY_KINDS, 'protection_rejected', 'funded'];

type ListedEvent = InvoiceEvent & { kind: Exclude<EventKind, (typeof OMITTED_KINDS)[number]> };

function isListedEvent(event: InvoiceEvent): event is ListedEvent {
  return !OMITTED_KINDS.some((kind) => kind === event.kind);
}

function buildEventStep(
  { kind, detail, occurredAt }: ListedEvent,
  reminderCount: number,
): TimelineStep {
  // The detail of a delivery is its recipient, which the title names where it matters.
  const details = [KINDS_WITHOUT_DETAIL.includes(kind) ? null : detail, formatDateTime(occurredAt)];
  return {
    title: i18n.t(`invoices.timeline.${kind}`, { recipient: detail ?? '', count: reminderCount }),
    detail: details.filter(Boolean).join(' · '),
    status: FAILURE_KINDS.includes(kind) ? 'failed' : 'done',
  };
}

function buildDueStep(dueDate: string, today: string): TimelineStep {
  const date = formatShortDate(dueDate);
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) {
    return {
      title: i18n.t('invoices.timeline.wasDue', { date }),
      detail: i18n.t('invoices.daysLate', { count: -dayCount }),
      status: 'failed',
    };
  }
  return {
    title: i18n.t('invoices.due', { date }),
    detail:
      dayCount === 0
        ? i18n.t('common.today')
        : i18n.t('invoices.timeline.dueIn', { count: dayCount }),
    status: 'current',
  };
}

/** What has happened, with reminders as one step, and an open invoice's due and guarantee dates. */
export function buildTimelineSteps(invoice: Invoice, today: string): TimelineStep[] {
  const reminders = invoice.timeline.filter(({ kind }) => kind === 'reminded');
  const events = invoice.timeline
    .filter(isListedEvent)
    .filter((event) => event.kind !== 'reminded' || event === reminders.at(-1));
  const steps = events.map((event) => buildEventStep(event, reminders.length));
  if (!isInvoiceOpen(invoice)) return steps;

  const firstLateIndex = events.findIndex(
    ({ kind, occurredAt }) =>
      kind !== 'sent' && formatCalendarDate(new Date(occurredAt)) > invoice.dueDate,
  );
  const dueIndex = firstLateIndex === -1 ? steps.length : firstLateIndex;
  steps.splice(dueIndex, 0, buildDueStep(invoice.dueDate, today));

  const guaranteeDate = findGuaranteeDate(invoice);
  if (guaranteeDate) {
    steps.push({
      title: i18n.t('invoices.timeline.guarantee'),
      detail: formatShortDate(guaranteeDate),
      status: 'upcoming',
    });
  }
  return steps;
}

export function findGuaranteeDate({ protection }: Invoice): string | null {
  return protection?.state === 'approved' ? protection.guaranteeDate : null;
}

/** True when the latest e-mail was refused, and the client has not opened the link another way. */
export function isInvoiceUndelivered(invoice: Invoice): boolean {
  const deliveries = invoice.timeline.filter(({ kind }) => DELIVERY_KINDS.includes(kind));
  return (
    isInvoiceOpen(invoice) && !invoice.viewedAt && deliveries.at(-1)?.kind === 'delivery_failed'
  );
}
