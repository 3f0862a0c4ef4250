import type { ReactElement, ReactNode } from 'react';
import { getInitials } from '@shared/initials';

/** A queue shows its oldest items. Deciding them brings the next ones in. */
export const QUEUE_ROW_COUNT = 50;

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'muted';

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return <span className={`badge tone-${tone}`}>{children}</span>;
}

export function EmptyState({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <div className="card empty-state">
      <svg className="tone-primary" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M19 3H5a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h14a2 2 0 0 0 2-2V5a2 2 0 0 0-2-2m0 12h-4a3 3 0 0 1-6 0H5V5h14z" />
      </svg>
      <h2>{title}</h2>
      <p className="muted">{message}</p>
    </div>
  );
}

interface QueueCardProps {
  /** Its initials fill the disc, unless `isAlert` shows a warning mark there. */
  title: string;
  isAlert?: boolean;
  subtitle?: ReactNode;
  amount?: string;
  badge?: ReactNode;
  /** `FactList`s, laid out side by side. */
  facts?: ReactNode;
  /** Full-width content, ending with the `DecisionForm`. */
  children?: ReactNode;
}

/** One item that waits for a decision. */
export function QueueCard(props: QueueCardProps): ReactElement {
  const { title, isAlert, subtitle, amount, badge, facts, children } = props;
  return (
    <article className="card queue-card">
      <div className="queue-card-heading">
        <span className={isAlert ? 'disc tone-warning' : 'disc tone-primary'} aria-hidden="true">
          {isAlert ? '!' : getInitials(title)}
        </span>
        <div className="queue-card-title">
          <h2>{title}</h2>
          {subtitle && <p className="caption">{subtitle}</p>}
        </div>
        <div className="queue-card-summary">
          {amount && <span className="amount">{amount}</span>}
          {badge}
        </div>
      </div>
      {facts && <div className="fact-lists">{facts}</div>}
      {children}
    </article>
  );
}

export interface Fact {
  label: string;
  value: ReactNode;
}

export function FactList({ title, facts }: { title: string; facts: Fact[] }): ReactElement {
  return (
    <div className="fact-list">
      <h3>{title}</h3>
      <dl>
        {facts.map(({ label, value }, index) => (
          <div key={index}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
}

export interface Column<Row> {
  title: string;
  isNumeric?: boolean;
  render(row: Row): ReactNode;
}

interface DataTableProps<Row> {
  /** Read by screen readers only. */
  caption: string;
  columns: Column<Row>[];
  rows: Row[];
}

/** On a phone, each row becomes a block of labelled values. */
export function DataTable<Row>({ caption, columns, rows }: DataTableProps<Row>): ReactElement {
  return (
    <table className="data-table">
      <caption className="visually-hidden">{caption}</caption>
      <thead>
        <tr>
          {columns.map(({ title, isNumeric }) => (
            <th key={title} scope="col" className={isNumeric ? 'numeric' : undefined}>
              {title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <tr key={index}>
            {columns.map((column) => (
              <td
                key={column.title}
                data-label={column.title}
                className={column.isNumeric ? 'numeric' : undefined}
              >
                <div>{column.render(row)}</div>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
