import { formatAmount } from './amounts';
import type { Currency } from './currencies';

/** Limits of an invoice's fields, in addition to those in limits.ts. */
export const INVOICE_LIMITS = {
  quantity: 1_000_000,
  taxRatePercent: 100,
  poNumberLength: 60,
  clientAddressLength: 300,
} as const;

/** An open invoice was sent and is neither paid nor void. */
export function isInvoiceOpen(invoice: { status: string }): boolean {
  return invoice.status === 'sent' || invoice.status === 'overdue';
}

/** Formats a line's quantity and unit price: "8 × $150.00". */
export function formatLinePrice(
  line: { qty: number; unitCents: number },
  currency: Currency,
): string {
  return `${line.qty} × ${formatAmount(line.unitCents, currency)}`;
}
