import moment from 'moment';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { formatAmount } from '@shared/amounts';
import { buildInsuranceStatement } from '@shared/deposit-insurance';
import { formatLongDate } from '@/dates';
import type { AccountRow } from '@/modules/accounts/tables';
import type { UserRow } from '@/modules/users/tables';
import { STATEMENT_CSS } from './statement-styles';

export interface StatementLine {
  date: string;
  description: string;
  detail: string | null;
  amountCents: number;
}

interface Statement {
  owner: Pick<UserRow, 'legalName' | 'businessName' | 'address'>;
  account: Pick<AccountRow, 'name' | 'institution' | 'last4'>;
  startDate: string;
  endDate: string;
  openingBalanceCents: number;
  /** Oldest first. */
  lines: StatementLine[];
  supportEmail: string;
  isDemo: boolean;
}

function sumAmounts(lines: StatementLine[]): number {
  return lines.reduce((totalCents, { amountCents }) => totalCents + amountCents, 0);
}

function addRunningBalances({
  lines,
  openingBalanceCents,
}: Statement): (StatementLine & { balanceCents: number })[] {
  let balanceCents = openingBalanceCents;
  return lines.map((line) => {
    balanceCents += line.amountCents;
    return { ...line, balanceCents };
  });
}

function Parties({ owner, account }: Statement): ReactElement {
  const { legalName, businessName, address } = owner;
  return (
    <section className="parties">
      <div>
        <strong>{legalName}</strong>
        <p>{businessName}</p>
        {address && (
          <div className="muted">
            <p>{[address.line1, address.line2].filter(Boolean).join(', ')}</p>
            <p>{`${address.city}, ${address.state} ${address.zip}`}</p>
          </div>
        )}
      </div>
      <div className="right">
        <strong>{`${account.name} ending in ${account.last4}`}</strong>
        <p className="muted">{`Held at ${account.institution}`}</p>
      </div>
    </section>
  );
}

function Summary({ lines, openingBalanceCents }: Statement): ReactElement {
  const totals = {
    'Opening balance': openingBalanceCents,
    'Money in': sumAmounts(lines.filter(({ amountCents }) => amountCents > 0)),
    'Money out': sumAmounts(lines.filter(({ amountCents }) => amountCents < 0)),
    'Closing balance': openingBalanceCents + sumAmounts(lines),
  };
  return (
    <dl className="summary">
      {Object.entries(totals).map(([label, amountCents]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{formatAmount(amountCents)}</dd>
        </div>
      ))}
    </dl>
  );
}

function LineTable(statement: Statement): ReactElement {
  if (statement.lines.length === 0) return <p className="muted">No activity in this period.</p>;
  return (
    <table>
      <thead>
        <tr>
          <th className="date">Date</th>
          <th>Description</th>
          <th className="amount">Amount</th>
          <th className="amount">Balance</th>
        </tr>
      </thead>
      <tbody>
        {addRunningBalances(statement).map((line, index) => (
          <tr key={index}>
            <td>{moment.utc(line.date).format('MMM D')}</td>
            <td>
              <p>{line.description}</p>
              <p className="muted">{line.detail}</p>
            </td>
            <td className={line.amountCents > 0 ? 'amount credit' : 'amount'}>
              {formatAmount(line.amountCents)}
            </td>
            <td className="amount">{formatAmount(line.balanceCents)}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

function StatementDocument(statement: Statement): ReactElement {
  const { account, startDate, endDate, supportEmail, isDemo } = statement;
  const title = `${moment.utc(startDate).format('MMMM YYYY')} statement`;
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <title>{title}</title>
        <style>{STATEMENT_CSS}</style>
      </head>
      <body>
        <header>
          <div>
            <h1>{title}</h1>
            <p className="muted">{`${formatLongDate(startDate)} to ${formatLongDate(endDate)}`}</p>
          </div>
          <p className="brand">Paidwick</p>
        </header>
        <Parties {...statement} />
        <Summary {...statement} />
        <LineTable {...statement} />
        <footer>
          <p>
            Balances include money in your savings goals. A payment is listed on the day that it
            completed. If something looks wrong, contact {supportEmail}.
          </p>
          <p>{buildInsuranceStatement(account.institution)}</p>
          {isDemo && <p>Demo, no real money</p>}
        </footer>
      </body>
    </html>
  );
}

/** Returns a self-contained document: the PDF renderer has no network. */
export function renderStatementHtml(statement: Statement): string {
  return `<!doctype html>${renderToStaticMarkup(<StatementDocument {...statement} />)}`;
}
