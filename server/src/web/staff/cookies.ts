import { parse } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import { z } from 'zod';
import type { Config } from '@/config';

export const SESSION_COOKIE = 'paidwick_staff';
const NOTICE_COOKIE = 'paidwick_staff_notice';
const NOTICE_LIFETIME_MS = 60_000;

const noticeSchema = z.object({ tone: z.enum(['success', 'error']), text: z.string() });

/** The outcome of a form post, shown once on the page that it redirects to. */
export type Notice = z.infer<typeof noticeSchema>;

export function getCookieOptions(config: Config): CookieOptions {
  return {
    path: '/staff',
    httpOnly: true,
    sameSite: 'lax',
    secure: config.publicUrl.startsWith('https:'),
  };
}

export function readCookie(request: Request, name: string): string | undefined {
  return parse(request.get('Cookie') ?? '')[name];
}

export function setNotice(response: Response, config: Config, notice: Notice): void {
  response.cookie(NOTICE_COOKIE, `${notice.tone}:${notice.text}`, {
    ...getCookieOptions(config),
    maxAge: NOTICE_LIFETIME_MS,
  });
}

/** Returns the pending notice and clears it. */
export function takeNotice(response: Response, config: Config): Notice | undefined {
  const value = readCookie(response.req, NOTICE_COOKIE);
  if (!value) return undefined;
  response.clearCookie(NOTICE_COOKIE, getCookieOptions(config));
  const [tone, ...textParts] = value.split(':');
  return noticeSchema.safeParse({ tone, text: textParts.join(':') }).data;
}
