import type { Vault } from '@/providers/vault';
import type { Fake, FakeKit } from './kit';
import { openTaxIds, storeTaxId } from './tax-ids';

export type FakeVault = Vault & Fake;

export function createFakeVault(kit: FakeKit): FakeVault {
  return {
    storeTaxId: (taxId) => storeTaxId(kit, taxId),
    async deleteToken(token) {
      await openTaxIds(kit).delete(token);
    },
  };
}
