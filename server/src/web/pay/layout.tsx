import type { ReactElement, ReactNode } from 'react';
import { formatAmountParts } from '@shared/amounts';
import type { Currency } from '@shared/currencies';
import { getInitials } from '@shared/initials';
import type { ProblemBody } from '@/http/problem';
import { Page } from '../page';
import { Icon, type IconName } from './icon';

interface PayLayoutProps {
  businessName: string;
  /** The business's initials are shown when it has no logo. */
  logoPath: string | undefined;
  subtitle: string;
  isDemo: boolean;
  /** What is being paid for. On a wide screen it sits beside `children`. */
  summary?: ReactNode;
  children: ReactNode;
}

export function PayLayout(props: PayLayoutProps): ReactElement {
  const { businessName, logoPath, subtitle, isDemo, summary, children } = props;
  return (
    <Page
      title={`${businessName} · ${subtitle}`}
      isDemo={isDemo}
      styleSheets={['pay.css']}
      scripts={['pay.js']}
    >
      <main className={summary ? 'narrow pay-page two-columns' : 'narrow pay-page'}>
        <div className="stack">
          <header className="row">
            {logoPath ? (
              <img className="logo" src={logoPath} alt="" />
            ) : (
              <span className="disc tone-primary" aria-hidden>
                {getInitials(businessName)}
              </span>
            )}
            <div>
              <h1 className="business-name">{businessName}</h1>
              <p className="caption">{subtitle}</p>
            </div>
          </header>
          {summary}
        </div>
        <div className="stack">{children}</div>
      </main>
      <nav className="legal-links caption" aria-label="Legal">
        <span>Payments by Paidwick</span>
        <a href="/legal/terms" target="_blank">
          Terms
        </a>
        <a href="/legal/privacy" target="_blank">
          Privacy
        </a>
      </nav>
    </Page>
  );
}

export function Headline(props: {
  amountCents: number;
  currency: Currency;
  children: ReactNode;
}): ReactElement {
  const { whole, fraction } = formatAmountParts(props.amountCents, props.currency);
  return (
    <div>
      <p className="headline">
        {whole}
        <span>{fraction}</span>
      </p>
      <p className="caption">{props.children}</p>
    </div>
  );
}

export function DetailList({
  rows,
}: {
  rows: { label: string; value: ReactNode }[];
}): ReactElement {
  return (
    <dl className="card lines detail-list">
      {rows.map(({ label, value }) => (
        <div key={label} className="spread">
          <dt>{label}</dt>
          <dd dir="auto">{value}</dd>
        </div>
      ))}
    </dl>
  );
}

interface OutcomeProps {
  icon: IconName;
  tone: 'success' | 'primary' | 'muted';
  title: string;
  /** The heading level, when the page has no other heading. */
  heading?: 'h1' | 'h2';
  children: ReactNode;
}

export function Outcome(props: OutcomeProps): ReactElement {
  const { icon, tone, title, heading: Heading = 'h2', children } = props;
  return (
    <div className="outcome">
      <span className={`disc tone-${tone}`}>
        <Icon name={icon} />
      </span>
      <Heading>{title}</Heading>
      <p className="muted">{children}</p>
    </div>
  );
}

export function ProblemPage(props: { problem: ProblemBody; isDemo: boolean }): ReactElement {
  const isUnknownLink = props.problem.status === 404 || props.problem.status === 400;
  const title = isUnknownLink ? "We can't find this link" : "That didn't work";
  return (
    <Page title={title} isDemo={props.isDemo} styleSheets={['pay.css']}>
      <main className="narrow pay-page">
        <Outcome icon="info" tone="muted" heading="h1" title={title}>
          {isUnknownLink
            ? 'Check that you opened the whole link, or ask the sender for a new one.'
            : props.problem.userMessage}
        </Outcome>
      </main>
    </Page>
  );
}
