import { hkdfSync, webcrypto } from 'node:crypto';

export interface Settings {
  /** Origin that clients and phones reach the server at, without a trailing slash. */
  publicUrl: string;
  supportEmail: string;
  /** Number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  /** Shows the "Demo, no real money" label in the app and on pages. */
  isDemo: boolean;
}

export interface Config extends Settings {
  keys: {
    accessToken: webcrypto.CryptoKey;
    refreshToken: Uint8Array;
    /** Keyed hashes of sign-in codes, rate-limit keys, CSRF tokens and payees' accounts. */
    hash: Uint8Array;
    mailQueue: Uint8Array;
    payeeAccount: Uint8Array;
  };
}

function deriveKey(secret: string, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32));
}

export async function createConfig(
  settings: Settings,
  secrets: { tokenSecret: string; dataSecret: string },
): Promise<Config> {
  // Imported once: jose would otherwise import raw key bytes on every request.
  const accessToken = await webcrypto.subtle.importKey(
    'raw',
    deriveKey(secrets.tokenSecret, 'access-token'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  const keys = {
    accessToken,
    refreshToken: deriveKey(secrets.tokenSecret, 'refresh-token'),
    hash: deriveKey(secrets.dataSecret, 'hash'),
    mailQueue: deriveKey(secrets.dataSecret, 'mail-queue'),
    payeeAccount: deriveKey(secrets.dataSecret, 'payee-account'),
  };
  return { ...settings, keys };
}
