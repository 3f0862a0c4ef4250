import { randomUUID } from 'node:crypto';
import type { Collection } from './store';
import type { FakeKit } from './kit';

export interface StoredTaxId {
  outcome: 'approved' | 'manual_review' | 'rejected';
}

const OUTCOMES_BY_SERIAL: Record<string, StoredTaxId['outcome']> = {
  '2222': 'manual_review',
  '9999': 'rejected',
};

export function openTaxIds(kit: FakeKit): Collection<StoredTaxId> {
  return kit.openCollection('vault.taxIds');
}

/** Keeps only the test outcome that the number selects, so no tax id reaches the database. */
export async function storeTaxId(kit: FakeKit, taxId: string): Promise<string> {
  const token = `tax_${randomUUID()}`;
  await openTaxIds(kit).insert(token, {
    outcome: OUTCOMES_BY_SERIAL[taxId.slice(-4)] ?? 'approved',
  });
  return token;
}
