import { expect } from 'vitest';
import { test } from '@test/test-server';
import { hasUnfinishedSeed, seedDatabase } from './seed';

const SEED_TIMEOUT_MS = 180_000;

test(
  'the seed gives the demo owner a record in every state',
  { timeout: SEED_TIMEOUT_MS },
  async ({ server }) => {
    async function listStates(tableName: string, columnName = 'status') {
      const { rows } = await server.db.$client.query(`
        select distinct ${tableName}.${columnName}::text as state
        from ${tableName} join users on users.id = user_id
        where users.email = 'nora@vega.example' order by state`);
      return rows.map(({ state }) => state);
    }

    await seedDatabase(server);

    expect({
      invoices: await listStates('invoices'),
      protections: await listStates('protections', 'state'),
      charges: await listStates('charges'),
      disputes: await listStates('disputes'),
      transfers: await listStates('transfers'),
      billPayments: await listStates('bill_payments'),
      eins: await listStates('formations', 'ein_status'),
    }).toEqual({
      invoices: ['draft', 'overdue', 'paid', 'sent', 'void'],
      protections: [
        'approved',
        'closed',
        'funded',
        'recovered',
        'rejected',
        'requested',
        'written_off',
      ],
      charges: ['disputed', 'failed', 'pending', 'refunded', 'succeeded'],
      disputes: ['evidence_submitted', 'lost', 'open', 'won'],
      transfers: ['completed', 'failed', 'scheduled'],
      billPayments: ['failed', 'scheduled', 'sent'],
      eins: ['issued'],
    });
    expect(await hasUnfinishedSeed(server.databaseUrl, server.dependencies.logger)).toBe(false);
  },
);
