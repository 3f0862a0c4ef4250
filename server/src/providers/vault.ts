/** Stores tax ids, card numbers and client bank numbers. We keep only its tokens. */
export interface Vault {
  storeTaxId(taxId: string): Promise<string>;
  /** Deletes a stored tax id or payment method. An unknown token is not an error. */
  deleteToken(token: string): Promise<void>;
}
