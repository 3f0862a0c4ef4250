import { LIMITS } from './limits';

const EMAIL_PATTERN = /^[a-z0-9_'+=-]+(\.[a-z0-9_'+=-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z][a-z0-9-]+$/;

/** Returns the lower-case address, or null. Accepts pasted `mailto:` and `Name <address>` forms. */
export function parseEmail(text: string): string | null {
  if (text.length > LIMITS.emailLength) return null;
  const address = (/^[^<>]*<([^<>]+)>\s*$/.exec(text)?.[1] ?? text)
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
  return EMAIL_PATTERN.test(address) ? address : null;
}
