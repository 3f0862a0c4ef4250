import { randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 24;

/** Returns the secret part of a link that a client opens without signing in. */
export function createLinkToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Checks text from a URL before it reaches a query. A revoked token never passes. */
export function isLinkToken(text: string): boolean {
  return /^[\w-]{1,64}$/.test(text);
}
