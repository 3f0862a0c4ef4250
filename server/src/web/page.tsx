import type { Response } from 'express';
import type { ReactElement, ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

interface PageProps {
  title: string;
  isDemo: boolean;
  /** File names under assets/, loaded after base.css. */
  styleSheets?: string[];
  scripts?: string[];
  children: ReactNode;
}

/** The frame of every server-rendered page. */
export function Page({
  title,
  isDemo,
  styleSheets = [],
  scripts = [],
  children,
}: PageProps): ReactElement {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="/assets/icon.svg" />
        {['tokens.css', 'base.css', ...styleSheets].map((fileName) => (
          <link key={fileName} rel="stylesheet" href={`/assets/${fileName}`} />
        ))}
        {scripts.map((fileName) => (
          <script key={fileName} type="module" src={`/assets/${fileName}`} />
        ))}
      </head>
      <body>
        {children}
        {isDemo && <footer className="demo-label">Demo, no real money</footer>}
      </body>
    </html>
  );
}

export function renderHtml(page: ReactElement): string {
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}

/** Sends a page that is never cached or indexed. Its policy allows no inline script or style. */
export function sendPage(
  response: Response,
  page: ReactElement,
  { status = 200, frameOrigin = "'none'" }: { status?: number; frameOrigin?: string } = {},
): void {
  response
    .status(status)
    .set({
      'Cache-Control': 'no-store',
      'X-Robots-Tag': 'noindex, nofollow',
      'Content-Security-Policy': `default-src 'self'; img-src 'self' data:; frame-src ${frameOrigin}; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
    })
    .type('html')
    .send(renderHtml(page));
}
