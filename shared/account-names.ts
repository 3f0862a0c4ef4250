const MASK_SEPARATOR = ' ··';

interface NamedAccount {
  kind: 'internal' | 'linked';
  name: string;
  institution: string;
  /** Empty while the account is opening. */
  last4: string;
}

/** A linked account goes by its bank's name. */
export function getAccountTitle({ kind, name, institution }: NamedAccount): string {
  return kind === 'internal' ? name : institution;
}

export function addAccountMask(name: string, last4: string): string {
  return last4 ? name + MASK_SEPARATOR + last4 : name;
}

/** Shortens the result of `formatAccountName` for a list row. */
export function removeAccountMask(maskedName: string): string {
  return maskedName.split(MASK_SEPARATOR)[0] ?? maskedName;
}

/** "Business checking ··4824", or "Harbor Credit Union ··4417" for a linked bank. */
export function formatAccountName(account: NamedAccount): string {
  return addAccountMask(getAccountTitle(account), account.last4);
}
