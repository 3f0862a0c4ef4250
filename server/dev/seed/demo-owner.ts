import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import type { Sandbox } from '../sandbox';
import { linkBank } from '../scenarios/banking';
import { createClient } from '../scenarios/invoices';
import { createOwnerWithAccount } from '../scenarios/owners';
import { CLIENTS, type ClientKey } from './clients';
import { TIME_ZONE, type Timeline } from './timeline';

export const DEMO_OWNER_EMAIL = 'nora@vega.example';

/** What every part of the demo owner's history is built with. */
export interface DemoOwner {
  sandbox: Sandbox;
  timeline: Timeline;
  userId: string;
  accountId: string;
  linkedAccountId: string;
  /** Adds the client on first use, so that clients date from their first job. */
  ensureClientId(this: void, key: ClientKey): Promise<string>;
  runAsOwner<Result>(
    this: void,
    work: (transaction: OwnerTransaction) => Promise<Result>,
  ): Promise<Result>;
}

export async function createDemoOwner(sandbox: Sandbox, timeline: Timeline): Promise<DemoOwner> {
  const { userId, accountId } = await createOwnerWithAccount(sandbox, {
    email: DEMO_OWNER_EMAIL,
    address: { line1: '214 Greene Avenue', city: 'Brooklyn', state: 'NY', zip: '11238' },
    timeZone: TIME_ZONE,
  });
  const { id: linkedAccountId } = await linkBank(sandbox, { userId });
  const clientIds: Partial<Record<ClientKey, string>> = {};
  return {
    sandbox,
    timeline,
    userId,
    accountId,
    linkedAccountId,
    ensureClientId: async (key) =>
      (clientIds[key] ??= (await createClient(sandbox, { userId, ...CLIENTS[key] })).id),
    runAsOwner: (work) => runOwnerTransaction(sandbox.dependencies, userId, work),
  };
}
