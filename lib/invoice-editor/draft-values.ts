import type { Invoice, Recurrence } from '@/lib/api/generated';
import { summarizeClient, type ClientSummary } from '@/lib/clients/client-summary';
import { addDays } from '@/lib/dates';
import { formatAmountInput, parseAmount } from '@/shared/amounts';
import type { Currency } from '@/shared/currencies';

const DEFAULT_TERM_DAY_COUNT = 30;

export interface LineValues {
  description: string;
  quantity: string;
  unitPrice: string;
}

/** The editor's fields as typed. Phones store this shape: changing it needs a store migration. */
export interface DraftValues {
  client: ClientSummary | null;
  lines: LineValues[];
  currency: Currency;
  dueDate: string;
  recurring: Recurrence;
  discount: string;
  taxRate: string;
  poNumber: string;
  notes: string;
  wantsProtection: boolean;
}

export const BLANK_LINE: LineValues = { description: '', quantity: '1', unitPrice: '' };

export function createDraftValues(today: string, client?: ClientSummary): DraftValues {
  return {
    client: client ? summarizeClient(client) : null,
    lines: [BLANK_LINE],
    currency: 'USD',
    dueDate: addDays(today, DEFAULT_TERM_DAY_COUNT),
    recurring: 'none',
    discount: '',
    taxRate: '',
    poNumber: '',
    notes: '',
    wantsProtection: false,
  };
}

export function convertInvoiceToValues(invoice: Invoice): DraftValues {
  const { currency, discountCents, taxRatePercent } = invoice;
  return {
    client: { id: invoice.clientId, name: invoice.clientName, email: invoice.clientEmail },
    lines: invoice.items.map((item) => ({
      description: item.desc,
      quantity: String(item.qty),
      unitPrice: formatAmountInput(item.unitCents, currency),
    })),
    currency,
    dueDate: invoice.dueDate,
    recurring: invoice.recurring,
    discount: discountCents > 0 ? formatAmountInput(discountCents, currency) : '',
    taxRate: taxRatePercent > 0 ? String(taxRatePercent) : '',
    poNumber: invoice.poNumber ?? '',
    notes: invoice.notes ?? '',
    wantsProtection: invoice.wantsProtection,
  };
}

export function isLineBlank(line: LineValues): boolean {
  return line.description.trim() === '' && line.unitPrice.trim() === '';
}

/** True when the draft holds nothing that the owner would have to choose or type again. */
export function isDraftBlank(values: DraftValues): boolean {
  const texts = [values.discount, values.taxRate, values.poNumber, values.notes];
  return !values.client && values.lines.every(isLineBlank) && texts.join('').trim() === '';
}

/**
 * Keeps the number and changes its notation: "480.00" in USD gives "480" in JPY. A number with more
 * decimals than `target` allows is never rounded; validation reports it.
 */
export function changeAmountCurrency(text: string, source: Currency, target: Currency): string {
  const sourceAmount = parseAmount(text, source);
  if (!sourceAmount.isValid) return text;
  const digits = formatAmountInput(sourceAmount.value, source);
  const targetAmount = parseAmount(digits.replace(/(\.\d*?)0+$/, '$1'), target);
  return targetAmount.isValid ? formatAmountInput(targetAmount.value, target) : digits;
}
