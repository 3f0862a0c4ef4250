import type { Dependencies } from '@/dependencies';
import { createConflict } from '@/http/problem';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { notifyOwner } from '@/modules/notifications/notifications';
import { getUserRow } from '@/modules/users/users';
import type { EinResult } from '@/providers/filings';
import { defineOperation } from '@/providers/operations';
import {
  getFormationRow,
  serializeFormation,
  updateFormationRow,
  type FormationKey,
} from './formations';
import type { Formation } from './schemas';

export const einOperation = defineOperation<EinResult>({
  kind: 'ein_request',
  async send({ db, providers }, { id: operationId, userId, subjectId }) {
    const { filingRef } = await getFormationRow(db, { userId, id: subjectId });
    const { legalName, ssnToken } = await getUserRow(db, userId);
    if (!filingRef || !legalName || !ssnToken) {
      throw new Error(`formation ${subjectId} lacks filingRef or a verified owner`);
    }
    const responsibleParty = { legalName, ssnToken };
    return providers.filings.requestEin({ operationId, filingRef, responsibleParty });
  },
  find: ({ providers }, operation) => providers.filings.findEinRequest(operation.id),
  async apply(transaction, { subjectId: id }, result) {
    const target = { type: 'formation', id } as const;
    if (result.status === 'succeeded') {
      const { name } = await updateFormationRow(transaction, id, {
        einStatus: 'issued',
        ein: result.ein,
        einIssuedAt: transaction.now,
      });
      // The number stays out of the text, which also goes to e-mail and the lock screen.
      const body = `The IRS issued an EIN for ${name}, and you can copy it in the app.`;
      await notifyOwner(transaction, {
        kind: 'business',
        title: 'Your EIN is ready',
        body,
        target,
      });
    }
    if (result.status === 'failed') {
      const body = result.failureReason ?? "The IRS didn't accept the request.";
      await updateFormationRow(transaction, id, {
        einStatus: 'none',
        einRequestedAt: null,
        einFailureReason: body,
      });
      const title = "Your EIN wasn't issued";
      await notifyOwner(transaction, { kind: 'business', title, body, target });
    }
  },
});

/** Requests the EIN of a filed company. A repeated request sends nothing more. */
export async function requestEin(
  dependencies: Dependencies,
  key: FormationKey,
): Promise<Formation> {
  await runOwnerTransaction(dependencies, key.userId, async (transaction) => {
    const row = await getFormationRow(transaction.db, key);
    if (row.status !== 'filed') {
      throw createConflict({
        code: 'formation_not_filed',
        detail: `formation ${row.id} is ${row.status}, not filed`,
        userMessage: 'You can request an EIN once the state has filed your company.',
      });
    }
    if (row.einStatus !== 'none') return;
    await updateFormationRow(transaction, row.id, {
      einStatus: 'requested',
      einRequestedAt: transaction.now,
      einFailureReason: null,
    });
    await einOperation.create(transaction, { subjectId: row.id });
  });
  await einOperation.runForSubject(dependencies, key.id);
  return serializeFormation(await getFormationRow(dependencies.db, key));
}
