import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { createSentInvoice } from '@dev/scenarios/invoices';
import { test } from '@test/test-server';

test('logs neither the access token nor a pay link', async ({ server }) => {
  const owner = await server.createOwnerWithAccount();
  const { paymentLink } = await createSentInvoice(server, { userId: owner.userId });
  const payPath = new URL(paymentLink).pathname;

  await server.api.get(payPath).expect(200);
  await owner.api.get('/me').expect(200);

  expect(server.logLines.join()).toContain('"route":"/me"');
  expect(server.logLines.join()).not.toContain(owner.accessToken);
  expect(server.logLines.join()).not.toContain(payPath.replace('/pay/', ''));
});

test('logs a failed query without its parameters', async ({ server }) => {
  const error = await server.db
    .execute(sql`select ${'secret-parameter'} from missing_table`)
    .catch((caught) => caught);

  server.dependencies.logger.warn({ err: error });

  expect(server.logLines.at(-1)).toContain('missing_table');
  expect(server.logLines.at(-1)).not.toContain('secret-parameter');
});
