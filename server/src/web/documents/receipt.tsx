import { getInitials } from '@shared/initials';
import { renderHtml } from '../page';
import { INTER_FONT_CSS } from './fonts';
import { INVOICE_CSS } from './invoice-styles';

const RECEIPT_CSS = `
.lines { margin-top: 28pt; }
.lines td:first-child { width: 30%; }
.lines td + td { white-space: normal; font-weight: 600; }
footer { margin-top: 14pt; }
`;

/** Renders a self-contained receipt in the style of the invoice. */
export function renderReceiptDocument(receipt: {
  businessName: string;
  rows: { label: string; value: string }[];
  isDemo: boolean;
}): string {
  return renderHtml(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <title>{`Receipt from ${receipt.businessName}`}</title>
        <style>{INTER_FONT_CSS + INVOICE_CSS + RECEIPT_CSS}</style>
      </head>
      <body>
        <header>
          <p className="monogram">{getInitials(receipt.businessName)}</p>
          <h1>Receipt</h1>
        </header>
        <table className="lines">
          <tbody>
            {receipt.rows.map(({ label, value }) => (
              <tr key={label}>
                <td className="muted">{label}</td>
                <td>{value}</td>
              </tr>
            ))}
          </tbody>
        </table>
        <footer className="muted">
          Paid through Paidwick{receipt.isDemo && ' · Demo, no real money'}
        </footer>
      </body>
    </html>,
  );
}
