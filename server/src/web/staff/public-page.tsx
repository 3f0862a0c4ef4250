import type { Response } from 'express';
import type { ReactNode } from 'react';
import type { Config } from '@/config';
import { Page, sendPage } from '@/web/page';
import { CsrfTokenContext } from './csrf';
import { Brand } from './layout';

interface PublicPage {
  title: string;
  description: string;
  content: ReactNode;
  status?: number;
  csrfToken?: string;
}

/** Sends a console page that has no navigation: a sign-in step or an error. */
export function sendPublicPage(response: Response, config: Config, page: PublicPage): void {
  sendPage(
    response,
    <Page
      title={`${page.title} · Paidwick staff`}
      isDemo={config.isDemo}
      styleSheets={['staff.css']}
    >
      <main className="narrow stack public-page">
        <Brand />
        <div className="page-heading">
          <h1>{page.title}</h1>
          <p className="muted">{page.description}</p>
        </div>
        <CsrfTokenContext value={page.csrfToken ?? ''}>{page.content}</CsrfTokenContext>
      </main>
    </Page>,
    { status: page.status },
  );
}
