import { formatLongInstant } from '@/dates';
import { renderHtml } from '../page';
import { INTER_FONT_CSS } from './fonts';
import { INVOICE_CSS } from './invoice-styles';

export interface PaymentEvent {
  title: string;
  detail: string | null;
  occurredAt: Date;
}

interface PaymentTimeline {
  businessName: string;
  clientName: string;
  timeZone: string;
  events: PaymentEvent[];
  isDemo: boolean;
}

const TIMELINE_CSS = `
.lines { margin-top: 28pt; }
.lines td:first-child { width: 40%; }
.lines td + td { text-align: left; white-space: normal; }
footer { margin-top: 16pt; border-top: 0; }
`;

/** The HTML of the timeline that goes to the card network as dispute evidence. */
export function renderPaymentTimeline(timeline: PaymentTimeline): string {
  const { businessName, clientName, timeZone, events, isDemo } = timeline;
  return renderHtml(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <title>Payment timeline</title>
        <style>{INTER_FONT_CSS + INVOICE_CSS + TIMELINE_CSS}</style>
      </head>
      <body>
        <h1>Payment timeline</h1>
        <p className="muted">
          {clientName} to {businessName}
        </p>
        <table className="lines">
          <tbody>
            {events.map(({ title, detail, occurredAt }, index) => (
              <tr key={index}>
                <td className="muted">{formatLongInstant(occurredAt, timeZone)}</td>
                <td>
                  <strong>{title}</strong>
                  {detail && <p className="muted">{detail}</p>}
                </td>
              </tr>
            ))}
          </tbody>
        </table>
        <footer className="muted">
          Recorded by Paidwick at the time of each event.{isDemo && ' Demo, no real money.'}
        </footer>
      </body>
    </html>,
  );
}
