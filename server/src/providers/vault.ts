/** A set of hosted fields: a card, a U.S. routing and account number, or an IBAN. */
export type VaultFieldSet = 'card' | 'us_bank' | 'iban';

/** All that we may know of a stored card or bank account. */
export interface VaultMethod {
  token: string;
  kind: 'card' | 'bank';
  /** The card's network or the bank's name. */
  brand: string;
  last4: string;
}

/** Stores tax ids, card numbers and client bank numbers. We keep only its tokens. */
export interface Vault {
  storeTaxId(taxId: string): Promise<string>;
  /**
   * Returns the URL of the frame that collects `fieldSet`. The frame answers the message
   * `{ type: 'tokenize' }` with `{ type: 'token', token }`, `{ type: 'invalid' }` or
   * `{ type: 'error' }`. It also posts `{ type: 'resize', height }`, and `{ type: 'submit' }` when
   * the payer presses Enter.
   */
  getFieldsUrl(fieldSet: VaultFieldSet): string;
  /** Resolves to null for an unknown or deleted token. */
  findMethod(token: string): Promise<VaultMethod | null>;
  /** Deletes a stored tax id or payment method. An unknown token is not an error. */
  deleteToken(token: string): Promise<void>;
}
