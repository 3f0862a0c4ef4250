import type { Response } from 'express';
import type { ReactElement, ReactNode } from 'react';
import { Page, sendPage } from '@/web/page';
import { getStaffContext } from './context';
import { takeNotice } from './cookies';
import { CsrfTokenContext, PostForm } from './csrf';

interface NavigationItem {
  href: string;
  title: string;
  waitingCount: number;
  isCurrent: boolean;
}

interface StaffPage {
  title: string;
  /** One sentence under the title. */
  description?: string;
  content: ReactNode;
}

export function Brand(): ReactElement {
  return (
    <p className="brand">
      <img src="/assets/icon.svg" alt="" width={32} height={32} />
      Paidwick <span className="badge tone-muted">Staff</span>
    </p>
  );
}

function Sidebar({ items, email }: { items: NavigationItem[]; email: string }): ReactElement {
  return (
    <header className="sidebar">
      <Brand />
      <nav aria-label="Console">
        {items.map(({ href, title, waitingCount, isCurrent }) => (
          <a key={href} href={href} aria-current={isCurrent ? 'page' : undefined}>
            {title}
            {waitingCount > 0 && (
              <span className="badge count">
                {waitingCount}
                <span className="visually-hidden"> waiting</span>
              </span>
            )}
          </a>
        ))}
      </nav>
      <PostForm action="/staff/sign-out" className="session">
        <span className="caption">{email}</span>
        <button className="button secondary compact">Sign out</button>
      </PostForm>
    </header>
  );
}

/** Sends a page inside the console's frame, with the outcome of the previous decision on top. */
export async function sendStaffPage(response: Response, page: StaffPage): Promise<void> {
  const { dependencies, staffUser, csrfToken, sections } = getStaffContext(response);
  const { db, config } = dependencies;
  const items = await Promise.all(
    sections.map(async (section) => ({
      href: `/staff${section.path}`,
      title: section.title,
      waitingCount: (await section.countWaiting?.(db)) ?? 0,
      isCurrent: response.req.baseUrl === `/staff${section.path}`,
    })),
  );
  const notice = takeNotice(response, config);

  sendPage(
    response,
    <Page
      title={`${page.title} · Paidwick staff`}
      isDemo={config.isDemo}
      styleSheets={['staff.css', 'data-table.css']}
    >
      <CsrfTokenContext value={csrfToken}>
        <div className="console">
          <Sidebar items={items} email={staffUser.email} />
          <main className="stack">
            <div className="page-heading">
              <h1>{page.title}</h1>
              {page.description && <p className="muted">{page.description}</p>}
            </div>
            {notice && (
              <p
                role={notice.tone === 'error' ? 'alert' : 'status'}
                className={`notice tone-${notice.tone}`}
              >
                {notice.text}
              </p>
            )}
            {page.content}
          </main>
        </div>
      </CsrfTokenContext>
    </Page>,
  );
}
