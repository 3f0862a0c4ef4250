import type { Vault } from '@/providers/vault';
import type { Fake, FakeKit } from './kit';
import { openPaymentMethods } from './payment-methods';
import { openTaxIds, storeTaxId } from './tax-ids';
import { createVaultPages } from './vault-pages';

export type FakeVault = Vault & Fake;

export function createFakeVault(kit: FakeKit): FakeVault {
  const methods = openPaymentMethods(kit);

  return {
    pages: createVaultPages(kit),
    storeTaxId: (taxId) => storeTaxId(kit, taxId),
    getFieldsUrl: (fieldSet) => `${kit.partnerUrl}/vault/${fieldSet}`,
    async findMethod(token) {
      const method = await methods.find(token);
      return method && { token, kind: method.kind, brand: method.brand, last4: method.last4 };
    },
    async deleteToken(token) {
      await openTaxIds(kit).delete(token);
      await methods.delete(token);
    },
  };
}
