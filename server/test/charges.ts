import { createTestToken, saveCard, type TestMethod } from '@dev/scenarios/charges';
import { createClient } from '@dev/scenarios/invoices';
import type { TestServer } from './test-server';

/** An owner with an empty Paidwick account, and their client Northwind Films. */
export async function createOwnerWithClient(server: TestServer) {
  const owner = await server.createOwnerWithAccount();
  const client = await createClient(server, { userId: owner.userId });
  return { ...owner, clientId: client.id, clientEmail: client.email };
}

export async function createOwnerWithSavedMethod(server: TestServer, testMethod: TestMethod = {}) {
  const owner = await createOwnerWithClient(server);
  await saveCard(server, { clientId: owner.clientId, ...testMethod });
  return owner;
}

export async function getAvailableCents({ api, accountId }): Promise<number> {
  return (await api.get(`/accounts/${accountId}`)).body.availableCents;
}

export function openPayPage(server: TestServer, url: string) {
  return server.api.get(new URL(url).pathname);
}

/** Submits a pay page as its script does, with the token of a test card or bank account. */
export async function submitPayPage(
  server: TestServer,
  url: string,
  {
    amountCents,
    hasConsent,
    ...testMethod
  }: TestMethod & { amountCents: number; hasConsent?: boolean },
) {
  const token = await createTestToken(server, testMethod);
  return server.api.post(new URL(url).pathname, { token, amountCents, hasConsent });
}
