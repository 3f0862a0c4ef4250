import type { RequestHandler } from 'express';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { z } from 'zod';
import type { Config } from '@/config';
import { createProblem } from '@/http/problem';
import { signText, verifySignature } from '@/signatures';
import { readCookie, SESSION_COOKIE } from './cookies';

const csrfBodySchema = z.object({ csrfToken: z.string() });

export const CsrfTokenContext = createContext('');

export function createCsrfToken(config: Config, sessionToken: string): string {
  return signText(config.keys.hash, `csrf:${sessionToken}`);
}

/**
 * Requires each post to carry the token derived from its session cookie. The Origin header cannot
 * serve: under `Referrer-Policy: no-referrer`, browsers send `Origin: null` with form posts.
 */
export function createCsrfCheck(config: Config): RequestHandler {
  return (request, _response, next) => {
    if (request.method === 'GET' || request.method === 'HEAD') return next();
    const sessionToken = readCookie(request, SESSION_COOKIE);
    const csrfToken = csrfBodySchema.safeParse(request.body).data?.csrfToken ?? '';
    if (sessionToken && verifySignature(config.keys.hash, `csrf:${sessionToken}`, csrfToken)) {
      return next();
    }
    throw createProblem(403, {
      code: 'invalid_csrf_token',
      detail: 'csrfToken does not match the session cookie',
      userMessage: 'This form has expired. Reload the page and try again.',
    });
  };
}

interface PostFormProps {
  action?: string;
  className?: string;
  children: ReactNode;
}

/** A form that posts with the CSRF token. */
export function PostForm({ action, className, children }: PostFormProps): ReactElement {
  return (
    <form method="post" action={action} className={className}>
      <input type="hidden" name="csrfToken" value={useContext(CsrfTokenContext)} />
      {children}
    </form>
  );
}
