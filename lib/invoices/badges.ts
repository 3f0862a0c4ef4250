import type { Tone } from '@/constants/tones';
import type { InvoiceListItem, InvoiceStatus } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n';
import { isInvoiceOpen } from '@/shared/invoice-rules';

export interface InvoiceBadge {
  label: string;
  tone: Tone;
}

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'muted',
  sent: 'muted',
  paid: 'success',
  overdue: 'error',
  void: 'muted',
};

export function getStatusBadge({ status, isPaymentProcessing }: InvoiceListItem): InvoiceBadge {
  if (isPaymentProcessing) return { label: i18n.t('invoices.badge.processing'), tone: 'primary' };
  return { label: i18n.t(`invoices.status.${status}`), tone: STATUS_TONES[status] };
}

/** Returns null unless a protection still decides how an open invoice is paid. */
export function findProtectionBadge(invoice: InvoiceListItem): InvoiceBadge | null {
  if (!isInvoiceOpen(invoice)) return null;
  switch (invoice.protection?.state) {
    case 'requested':
      return { label: i18n.t('invoices.badge.inReview'), tone: 'warning' };
    case 'approved':
      return { label: i18n.t('invoices.badge.guaranteed'), tone: 'primary' };
    case 'funded':
    case 'written_off':
      return { label: i18n.t('invoices.badge.funded'), tone: 'success' };
    default:
      return null;
  }
}

/** Returns the one fact that matters most in a list row, whose tab may already name the status. */
export function findRowBadge(invoice: InvoiceListItem, showsStatus: boolean): InvoiceBadge | null {
  if (invoice.isPaymentProcessing) return getStatusBadge(invoice);
  const protectionBadge = findProtectionBadge(invoice);
  if (protectionBadge) return protectionBadge;
  if (showsStatus) return getStatusBadge(invoice);
  if (!isInvoiceOpen(invoice)) return null;
  if (invoice.paidCents > 0) return { label: i18n.t('invoices.badge.partPaid'), tone: 'primary' };
  return invoice.viewedAt ? { label: i18n.t('invoices.badge.viewed'), tone: 'muted' } : null;
}
