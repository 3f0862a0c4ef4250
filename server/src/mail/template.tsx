import type { CSSProperties, ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { PALETTE } from '@shared/palette';
import type { MailMessage } from './mailer';

/** The content of an e-mail, as plain text. `renderMail` escapes it. */
export interface Mail {
  to: string;
  /** The owner's business name, on mail to their clients. */
  onBehalfOf?: { name: string; email: string };
  subject: string;
  heading: string;
  /** A code or an amount, shown large. */
  highlight?: string;
  paragraphs: string[];
  rows?: { label: string; value: string }[];
  action?: { label: string; url: string };
  secondaryAction?: { label: string; url: string };
}

const colors = PALETTE.light;

// Mail clients drop style sheets, so every style is inline.
const styles = {
  body: {
    margin: 0,
    padding: '24px 12px',
    background: colors.surface,
    color: colors.foreground,
    font: '15px/1.5 Inter, -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  },
  card: {
    maxWidth: 480,
    margin: '0 auto',
    padding: 24,
    background: colors.background,
    border: `1px solid ${colors.border}`,
    borderRadius: 16,
    overflowWrap: 'anywhere',
  },
  brand: { margin: '0 0 20px', color: colors.primary, fontSize: 17, fontWeight: 800 },
  heading: { margin: '0 0 12px', fontSize: 22, lineHeight: 1.25, fontWeight: 800 },
  highlight: { margin: '0 0 12px', fontSize: 36, fontWeight: 800 },
  paragraph: { margin: '0 0 12px', whiteSpace: 'pre-wrap' },
  table: { width: '100%', margin: '8px 0 16px', borderCollapse: 'collapse' },
  label: {
    padding: '10px 12px 10px 0',
    borderTop: `1px solid ${colors.border}`,
    color: colors.muted,
    verticalAlign: 'top',
    whiteSpace: 'nowrap',
  },
  value: {
    padding: '10px 0',
    borderTop: `1px solid ${colors.border}`,
    textAlign: 'right',
    fontWeight: 600,
  },
  button: {
    display: 'block',
    padding: 14,
    borderRadius: 14,
    background: colors.primary,
    color: colors['on-primary'],
    fontWeight: 700,
    textAlign: 'center',
    textDecoration: 'none',
  },
  link: { display: 'block', marginTop: 16, color: colors.primary, textAlign: 'center' },
  footer: { margin: '16px 0 0', color: colors.muted, fontSize: 13, textAlign: 'center' },
} satisfies Record<string, CSSProperties>;

function MailDocument({ mail }: { mail: Mail }): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style={styles.body}>
        <div style={styles.card}>
          <p style={styles.brand}>{mail.onBehalfOf?.name ?? 'Paidwick'}</p>
          <h1 style={styles.heading}>{mail.heading}</h1>
          {mail.highlight && <p style={styles.highlight}>{mail.highlight}</p>}
          {mail.paragraphs.map((paragraph, index) => (
            <p key={index} style={styles.paragraph}>
              {paragraph}
            </p>
          ))}
          {mail.rows && (
            <table style={styles.table}>
              <tbody>
                {mail.rows.map((row, index) => (
                  <tr key={index}>
                    <td style={styles.label}>{row.label}</td>
                    <td style={styles.value}>{row.value}</td>
                  </tr>
                ))}
              </tbody>
            </table>
          )}
          {mail.action && (
            <a href={mail.action.url} style={styles.button}>
              {mail.action.label}
            </a>
          )}
          {mail.secondaryAction && (
            <a href={mail.secondaryAction.url} style={styles.link}>
              {mail.secondaryAction.label}
            </a>
          )}
        </div>
        <p style={styles.footer}>Sent with Paidwick</p>
      </body>
    </html>
  );
}

function renderText(mail: Mail): string {
  const links = [mail.action, mail.secondaryAction].map(
    (link) => link && `${link.label}: ${link.url}`,
  );
  const rows = mail.rows?.map((row) => `${row.label}: ${row.value}`).join('\n');
  return [mail.heading, mail.highlight, ...mail.paragraphs, rows, ...links]
    .filter(Boolean)
    .join('\n\n');
}

export function renderMail(mail: Mail): MailMessage {
  return {
    to: mail.to,
    senderName: mail.onBehalfOf ? `${mail.onBehalfOf.name} via Paidwick` : 'Paidwick',
    replyTo: mail.onBehalfOf?.email,
    subject: mail.subject,
    text: renderText(mail),
    html: `<!doctype html>${renderToStaticMarkup(<MailDocument mail={mail} />)}`,
  };
}
