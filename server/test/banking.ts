import { linkBank } from '@dev/scenarios/banking';
import type { TestServer } from './test-server';

/** An owner with a Paidwick account and a linked bank, and request bodies between the two. */
export async function createOwnerWithLinkedBank(server: TestServer, options = {}) {
  const owner = await server.createOwnerWithAccount(options);
  const { id: linkedAccountId } = await linkBank(server, { userId: owner.userId });
  return {
    ...owner,
    linkedAccountId,
    outbound: { fromAccountId: owner.accountId, toAccountId: linkedAccountId },
    inbound: { fromAccountId: linkedAccountId, toAccountId: owner.accountId },
    getAccount: async (id = owner.accountId) => (await owner.api.get(`/accounts/${id}`)).body,
    listTransactions: async (id = owner.accountId) =>
      (await owner.api.get(`/accounts/${id}/transactions`)).body.items,
    listTransfers: async () => (await owner.api.get('/transfers')).body.items,
    listNotifications: async () => (await owner.api.get('/notifications')).body.items,
  };
}
