import express, { type Express } from 'express';
import { z } from 'zod';
import { createErrorHandler } from '@/http/error-handler';
import { parseInput } from '@/http/validation';
import { createAssetRouter } from '@/web/assets';
import type { Mailbox } from '../mailbox';
import { runUntilIdle, type Sandbox } from '../sandbox';
import { bankingActions } from './actions/banking';
import { billActions } from './actions/bills';
import { chargeActions } from './actions/charges';
import { coreActions } from './actions/core';
import { disputeActions } from './actions/disputes';
import { filingActions } from './actions/filings';
import { protectionActions } from './actions/protections';
import { renderConsolePage } from './page';

const ACTIONS = [
  ...coreActions,
  ...bankingActions,
  ...billActions,
  ...protectionActions,
  ...chargeActions,
  ...disputeActions,
  ...filingActions,
];

const mailQuerySchema = z.object({ to: z.string().optional() });

/** Every route answers after the jobs that it caused, or that were waiting, have run. */
export function createConsoleApp(sandbox: Sandbox, mailbox: Mailbox): Express {
  const app = express().use(createAssetRouter(), express.json());
  app.get('/', (_request, response) => {
    response.send(
      renderConsolePage({ actions: ACTIONS, mail: mailbox.listMail(), now: sandbox.clock.now() }),
    );
  });
  app.get('/mail', async (request, response) => {
    await runUntilIdle(sandbox);
    response.json({ items: mailbox.listMail(parseInput(mailQuerySchema, request.query).to) });
  });
  for (const action of ACTIONS) {
    app.post(action.path, async (request, response) => {
      const result = await action.run(sandbox, request.body ?? {});
      await runUntilIdle(sandbox);
      response.json(result ?? {});
    });
  }
  return app.use(createErrorHandler(sandbox.dependencies.logger));
}
