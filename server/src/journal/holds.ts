import { postEntry } from './entries';
import type { OwnerTransaction } from './owner-transaction';
import type { LedgerAccountName } from './tables';

/** The provider operation that a hold belongs to. */
interface HeldOperation {
  id: string;
  holdCents: number;
}

export async function placeHold(
  transaction: OwnerTransaction,
  operation: HeldOperation,
): Promise<void> {
  await postEntry(transaction, {
    entryKey: `hold:${operation.id}:place`,
    postings: [{ source: 'available', destination: 'hold', amountCents: operation.holdCents }],
  });
}

/** Pays the held amount to `destination`. Shares its key with `releaseHold`: only one can post. */
export async function settleHold(
  transaction: OwnerTransaction,
  operation: HeldOperation,
  destination: LedgerAccountName,
): Promise<void> {
  await postEntry(transaction, {
    entryKey: `hold:${operation.id}:end`,
    postings: [{ source: 'hold', destination, amountCents: operation.holdCents }],
  });
}

export function releaseHold(
  transaction: OwnerTransaction,
  operation: HeldOperation,
): Promise<void> {
  return settleHold(transaction, operation, 'available');
}
