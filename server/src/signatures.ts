import { createHmac, timingSafeEqual } from 'node:crypto';

export function signText(key: Uint8Array | string, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

/** Compares in constant time. */
export function verifySignature(
  key: Uint8Array | string,
  text: string,
  signature: string,
): boolean {
  const expected = Buffer.from(signText(key, text));
  const actual = Buffer.from(signature);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
