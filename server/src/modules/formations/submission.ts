import { US_STATES } from '@shared/identity';
import { createId } from '@/db/columns';
import type { Dependencies } from '@/dependencies';
import { createRefusal } from '@/http/problem';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { parseFiling } from './filing-rules';
import {
  getFormationRow,
  isEditable,
  serializeFormation,
  updateFormationRow,
  type FormationKey,
} from './formations';
import { checkNameAvailability } from './lookups';
import type { Formation } from './schemas';

/** Puts the filing in the staff queue. Repeating the request returns it unchanged. */
export async function submitFormation(
  dependencies: Dependencies,
  key: FormationKey,
): Promise<Formation> {
  const draft = await getFormationRow(dependencies.db, key);
  if (!isEditable(draft)) return serializeFormation(draft);

  const { state, name } = parseFiling(draft);
  if (!(await checkNameAvailability(dependencies, { state, name }))) {
    throw createRefusal({
      code: 'name_unavailable',
      detail: `name of formation ${key.id} is already registered in state ${state}`,
      userMessage: `That name is already taken in ${US_STATES[state]}. Try another.`,
      field: 'name',
    });
  }

  return runOwnerTransaction(dependencies, key.userId, async (transaction) => {
    const row = await getFormationRow(transaction.db, key);
    if (!isEditable(row)) return serializeFormation(row);
    const submittedRow = await updateFormationRow(transaction, row.id, {
      // Parsed again: the draft may have changed during the availability check.
      ...parseFiling(row),
      step: 'review',
      status: 'submitted',
      submissionId: createId(),
      submittedAt: transaction.now,
      approvedAt: null,
      rejectedAt: null,
      rejectionReason: null,
    });
    return serializeFormation(submittedRow);
  });
}
