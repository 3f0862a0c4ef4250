import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import { calculateInvoiceTotals, calculateLineCents } from '@shared/invoice-totals';
import { calculateAmountDueCents } from '@/modules/invoices/invoice-rows';
import type { InvoiceItem, InvoiceRow } from '@/modules/invoices/tables';

/** Further lines are collapsed, so that the payment form stays within reach on a phone. */
const EXPANDED_LINE_COUNT = 6;

/** Keeps the compressed page under 50 KB. Lines past this much text are only in the PDF. */
const MAXIMUM_DESCRIPTION_BYTES = 30_000;

function listItemsWithinBudget(items: InvoiceItem[]): InvoiceItem[] {
  let byteCount = 0;
  return items.filter(({ desc }) => {
    byteCount += Buffer.byteLength(desc);
    return byteCount <= MAXIMUM_DESCRIPTION_BYTES;
  });
}

export function InvoiceLines({ invoice }: { invoice: InvoiceRow }): ReactElement {
  const { currency, discountCents, taxCents, paidCents } = invoice;
  const items = listItemsWithinBudget(invoice.items);
  const collapsedItems = items.slice(EXPANDED_LINE_COUNT);
  const omittedCount = invoice.items.length - items.length;
  const { roundingCents } = calculateInvoiceTotals(invoice);

  function renderRow(label: string, amountCents: number, className = 'spread'): ReactElement {
    return (
      <div className={className}>
        <dt>{label}</dt>
        <dd className="amount">{formatAmount(amountCents, currency)}</dd>
      </div>
    );
  }

  function renderItems(listedItems: InvoiceItem[]): ReactElement {
    return (
      <dl>
        {listedItems.map((item, index) => (
          <div key={index} className="spread">
            <dt className="user-text">
              <bdi>{item.desc}</bdi>
              {` · ${item.qty}\u00a0×\u00a0${formatAmount(item.unitCents, currency)}`}
            </dt>
            <dd className="amount">{formatAmount(calculateLineCents(item), currency)}</dd>
          </div>
        ))}
      </dl>
    );
  }

  return (
    <div className="card lines">
      {renderItems(items.slice(0, EXPANDED_LINE_COUNT))}
      {collapsedItems.length > 0 && (
        <details>
          <summary>{`Show ${collapsedItems.length} more`}</summary>
          {renderItems(collapsedItems)}
        </details>
      )}
      {omittedCount > 0 && <p className="caption">{`The PDF lists ${omittedCount} more.`}</p>}
      <dl className="totals">
        {roundingCents !== 0 && renderRow('Rounding', roundingCents)}
        {(discountCents > 0 || taxCents > 0) && renderRow('Subtotal', invoice.subtotalCents)}
        {discountCents > 0 && renderRow('Discount', -discountCents)}
        {taxCents > 0 && renderRow(`Tax (${invoice.taxRatePercent}%)`, taxCents)}
        {paidCents > 0 && renderRow('Total', invoice.totalCents)}
        {paidCents > 0 && renderRow('Paid', -paidCents)}
        {renderRow('Amount due', calculateAmountDueCents(invoice), 'spread total')}
      </dl>
    </div>
  );
}
