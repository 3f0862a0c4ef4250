import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import { COUNTRIES } from '@shared/countries';
import { getInitials } from '@shared/initials';
import { calculateInvoiceTotals, calculateLineCents } from '@shared/invoice-totals';
import { formatLongDate } from '@/dates';
import type { InvoiceRow } from '@/modules/invoices/tables';
import type { Address } from '@/modules/users/tables';
import { renderHtml } from '../page';
import { INTER_FONT_CSS } from './fonts';
import { INVOICE_CSS } from './invoice-styles';

export interface InvoiceDocumentProps {
  invoice: InvoiceRow;
  /** Today's date on a draft. */
  issueDate: string;
  amountDueCents: number;
  logoDataUri: string | null;
  /** Null unless the invoice can be paid. */
  payLink: string | null;
  isDemo: boolean;
}

const STATUS_LABELS: Partial<Record<InvoiceRow['status'], string>> = {
  draft: 'Draft',
  paid: 'Paid',
  void: 'Void',
};

function formatAddress({ line1, line2, city, state, zip }: Address): string {
  return [line1, line2, `${city}, ${state} ${zip}`].filter(Boolean).join('\n');
}

function Party(props: { label: string; name: string; lines: (string | null)[] }): ReactElement {
  return (
    <section>
      <h2>{props.label}</h2>
      <p className="name typed">{props.name}</p>
      <p className="muted typed">{props.lines.filter(Boolean).join('\n')}</p>
    </section>
  );
}

function Fact(props: { label: string; value: string; className?: string }): ReactElement {
  return (
    <div className={props.className}>
      <dt>{props.label}</dt>
      <dd>{props.value}</dd>
    </div>
  );
}

function Lines({ invoice }: { invoice: InvoiceRow }): ReactElement {
  return (
    <table className="lines">
      <thead>
        <tr>
          <th>Description</th>
          <th>Qty</th>
          <th>Unit price</th>
          <th>Amount</th>
        </tr>
      </thead>
      <tbody>
        {invoice.items.map((item, index) => (
          <tr key={index}>
            <td className="typed">{item.desc}</td>
            <td>{item.qty}</td>
            <td>{formatAmount(item.unitCents, invoice.currency)}</td>
            <td>{formatAmount(calculateLineCents(item), invoice.currency)}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

function Totals({ invoice, amountDueCents }: InvoiceDocumentProps): ReactElement {
  const { roundingCents } = calculateInvoiceTotals(invoice);
  const renderRow = (label: string, amountCents: number, className?: string): ReactElement => (
    <tr className={className}>
      <th>{label}</th>
      <td>{formatAmount(amountCents, invoice.currency)}</td>
    </tr>
  );
  return (
    <table className="totals">
      <tbody>
        {roundingCents !== 0 && renderRow('Rounding', roundingCents)}
        {renderRow('Subtotal', invoice.subtotalCents)}
        {invoice.discountCents > 0 && renderRow('Discount', -invoice.discountCents)}
        {invoice.taxRatePercent > 0 &&
          renderRow(`Tax (${invoice.taxRatePercent}%)`, invoice.taxCents)}
        {renderRow(`Total (${invoice.currency})`, invoice.totalCents, 'strong')}
        {invoice.paidCents > 0 && renderRow('Paid', -invoice.paidCents)}
        {invoice.paidCents > 0 && renderRow('Amount due', amountDueCents, 'strong')}
      </tbody>
    </table>
  );
}

function InvoiceDocument(props: InvoiceDocumentProps): ReactElement {
  const { invoice, issueDate, amountDueCents, logoDataUri, payLink, isDemo } = props;
  const reference = [invoice.number, STATUS_LABELS[invoice.status]].filter(Boolean).join(' · ');
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <title>{`Invoice ${reference}`}</title>
        <style>{INTER_FONT_CSS + INVOICE_CSS}</style>
      </head>
      <body>
        <header>
          {logoDataUri ? (
            <img src={logoDataUri} alt={invoice.businessName} />
          ) : (
            <p className="monogram">{getInitials(invoice.businessName)}</p>
          )}
          <div className="title">
            <h1>Invoice</h1>
            <p className="name muted">{reference}</p>
            {isDemo && <p className="muted">Demo, no real money</p>}
          </div>
        </header>
        <div className="parties">
          <Party
            label="From"
            name={invoice.businessName}
            lines={[
              invoice.businessAddress && formatAddress(invoice.businessAddress),
              invoice.businessEmail,
            ]}
          />
          <Party
            label="Bill to"
            name={invoice.clientName}
            lines={[
              invoice.clientAddress,
              invoice.clientCountry === 'US' ? null : COUNTRIES[invoice.clientCountry],
              invoice.clientEmail,
            ]}
          />
        </div>
        <dl className="overview">
          <Fact label="Issued" value={formatLongDate(issueDate)} />
          <Fact label="Due" value={formatLongDate(invoice.dueDate)} />
          {invoice.poNumber && (
            <Fact className="wrapped" label="PO number" value={invoice.poNumber} />
          )}
          <Fact
            className="amount"
            label="Amount due"
            value={formatAmount(amountDueCents, invoice.currency)}
          />
        </dl>
        {payLink && (
          <p className="pay-link muted">
            Pay online: <a href={payLink}>{payLink}</a>
          </p>
        )}
        <Lines invoice={invoice} />
        <Totals {...props} />
        {invoice.notes && (
          <section className="notes">
            <h2>Notes</h2>
            <p className="typed">{invoice.notes}</p>
          </section>
        )}
      </body>
    </html>
  );
}

/** Renders a self-contained document, for Chromium on the server and expo-print on the phone. */
export function renderInvoiceDocument(props: InvoiceDocumentProps): string {
  return renderHtml(<InvoiceDocument {...props} />);
}
