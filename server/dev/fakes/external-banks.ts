import { createHash } from 'node:crypto';
import type { BankTransaction, LinkedBankAccount } from '@/providers/bank-link';
import type { FakeKit } from './kit';

export interface ExternalAccount extends LinkedBankAccount {
  isConnected: boolean;
}

/** One line of an account's append-only history. A later line with the same id supersedes it. */
export interface BankChange extends Omit<BankTransaction, 'occurredAt'> {
  accountRef: string;
  occurredAtMs: number;
  isRemoved?: boolean;
}

export type BankChangeInput = Omit<BankChange, 'occurredAtMs'> & { occurredAtMs?: number };

const OPENING_BALANCE_CENTS = 500_000;

/** Derives stable digits from a reference, so that no account number is ever stored. */
export function deriveDigits(reference: string, digitCount: number): string {
  const hash = createHash('sha256').update(reference).digest('hex');
  return BigInt(`0x${hash}`).toString().slice(-digitCount);
}

/** Pending debits lower the available amount; only posted rows count toward the balance. */
export function calculateBalances(changes: BankChange[]): {
  balanceCents: number;
  availableCents: number;
} {
  const rowsById = new Map<string, BankChange>();
  for (const change of changes) {
    rowsById.delete(change.pendingId ?? change.id);
    if (!change.isRemoved) rowsById.set(change.id, change);
  }
  const balances = { balanceCents: OPENING_BALANCE_CENTS, availableCents: OPENING_BALANCE_CENTS };
  for (const { amountCents, isPending } of rowsById.values()) {
    if (!isPending) balances.balanceCents += amountCents;
    if (!isPending || amountCents < 0) balances.availableCents += amountCents;
  }
  return balances;
}

/** The owners' other banks. The fake `BankLink` reads them, and the fake `Ledger` pays them. */
export function openExternalBanks(kit: FakeKit) {
  const accounts = kit.openCollection<ExternalAccount>('externalBanks.accounts');
  const changes = kit.openCollection<BankChange>('externalBanks.changes');

  async function appendChange(change: BankChangeInput): Promise<void> {
    const { accountRef, id, isPending, isRemoved = false } = change;
    await changes.insert([accountRef, id, isPending, isRemoved].join('/'), {
      occurredAtMs: kit.clock.now().getTime(),
      ...change,
    });
  }

  return {
    accounts,
    appendChange,
    async reportChange(this: void, change: BankChangeInput): Promise<void> {
      await appendChange(change);
      await kit.emitEvent('bankLink', 'bank_account', change.accountRef);
    },
    async listChanges(accountRef: string): Promise<BankChange[]> {
      return (await changes.list({ accountRef })).map(({ value }) => value);
    },
  };
}
