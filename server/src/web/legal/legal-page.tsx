import type { ReactElement, ReactNode } from 'react';
import type { Settings } from '@/config';
import { Page } from '@/web/page';

const LEGAL_TITLES = {
  terms: 'Terms of service',
  privacy: 'Privacy policy',
  disclosures: 'Deposit insurance',
  'protection-terms': 'Invoice protection terms',
} as const;

interface LegalPageProps {
  name: keyof typeof LEGAL_TITLES;
  config: Settings;
  version?: string;
  summary: string;
  children: ReactNode;
}

export function LegalPage({
  name,
  config,
  version,
  summary,
  children,
}: LegalPageProps): ReactElement {
  return (
    <Page
      title={`${LEGAL_TITLES[name]} · Paidwick`}
      isDemo={config.isDemo}
      styleSheets={['legal.css']}
    >
      <main className="legal">
        <p className="legal-brand">Paidwick</p>
        <article>
          <h1>{LEGAL_TITLES[name]}</h1>
          {version && <p className="caption">Version {version}</p>}
          <div className="card">{summary}</div>
          {children}
          <h2>Questions</h2>
          <p>
            Write to <a href={`mailto:${config.supportEmail}`}>{config.supportEmail}</a>.
          </p>
        </article>
        <nav aria-label="Legal documents">
          {Object.entries(LEGAL_TITLES).map(([path, title]) => (
            <a key={path} href={`/legal/${path}`} aria-current={path === name ? 'page' : undefined}>
              {title}
            </a>
          ))}
        </nav>
      </main>
    </Page>
  );
}
