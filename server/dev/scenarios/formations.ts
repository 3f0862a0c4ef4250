import { and, eq } from 'drizzle-orm';
import { requireFound } from '@/http/problem';
import { einOperation, requestEin } from '@/modules/formations/ein';
import { filingOperation } from '@/modules/formations/filing';
import { createFormation } from '@/modules/formations/formations';
import { approveFormation } from '@/modules/formations/review';
import type { Formation, FormationInput } from '@/modules/formations/schemas';
import { submitFormation } from '@/modules/formations/submission';
import { formations } from '@/modules/formations/tables';
import type { Operation } from '@/providers/operations';
import { providerOperations } from '@/providers/tables';
import { runUntilIdle, type Sandbox } from '../sandbox';
import { createStaffUser } from './staff';

export const SAMPLE_FORMATION = {
  entityType: 'llc',
  state: 'WY',
  name: 'Vega Studio LLC',
  members: [{ name: 'Nora Vega', percent: 100 }],
  registeredAgent: { kind: 'provided' },
} satisfies FormationInput;

type FormationOptions = { userId: string } & FormationInput;

interface PartnerDecision {
  formationId: string;
  rejectionReason?: string;
}

/** Creates a filing that waits in the staff queue. */
export async function createSubmittedFormation(
  { dependencies }: Sandbox,
  { userId, ...input }: FormationOptions,
): Promise<Formation> {
  const { id } = await createFormation(dependencies, userId, { ...SAMPLE_FORMATION, ...input });
  return submitFormation(dependencies, { userId, id });
}

export async function getSubmissionId(
  { dependencies }: Sandbox,
  formationId: string,
): Promise<string> {
  const [row] = await dependencies.db
    .select()
    .from(formations)
    .where(eq(formations.id, formationId));
  return requireFound(row?.submissionId, 'submitted filing', formationId);
}

export async function approveFormationAsStaff(
  sandbox: Sandbox,
  { formationId }: { formationId: string },
): Promise<void> {
  const { staffUserId } = await createStaffUser(sandbox);
  const submissionId = await getSubmissionId(sandbox, formationId);
  await approveFormation(sandbox.dependencies, { submissionId, staffUserId });
}

async function getProcessingOperationId(
  { dependencies }: Sandbox,
  { kind }: Operation,
  formationId: string,
): Promise<string> {
  const [operation] = await dependencies.db
    .select()
    .from(providerOperations)
    .where(
      and(
        eq(providerOperations.subjectId, formationId),
        eq(providerOperations.kind, kind),
        eq(providerOperations.status, 'processing'),
      ),
    );
  return requireFound(operation, 'open request', formationId).id;
}

/** Has the state file or reject an approved filing now. */
export async function decideFiling(sandbox: Sandbox, decision: PartnerDecision): Promise<void> {
  const operationId = await getProcessingOperationId(
    sandbox,
    filingOperation,
    decision.formationId,
  );
  await sandbox.fakes.filings.decideFiling(operationId, decision.rejectionReason);
  await runUntilIdle(sandbox);
}

/** Has the IRS issue or refuse a requested EIN now. */
export async function decideEinRequest(sandbox: Sandbox, decision: PartnerDecision): Promise<void> {
  const operationId = await getProcessingOperationId(sandbox, einOperation, decision.formationId);
  await sandbox.fakes.filings.decideEinRequest(operationId, decision.rejectionReason);
  await runUntilIdle(sandbox);
}

/** Creates a company that the state has filed, optionally with its EIN issued. */
export async function createFiledFormation(
  sandbox: Sandbox,
  { hasEin = false, ...options }: FormationOptions & { hasEin?: boolean },
): Promise<{ id: string }> {
  const { id, userId } = await createSubmittedFormation(sandbox, options);
  await approveFormationAsStaff(sandbox, { formationId: id });
  await decideFiling(sandbox, { formationId: id });
  if (hasEin) {
    await requestEin(sandbox.dependencies, { userId, id });
    await decideEinRequest(sandbox, { formationId: id });
  }
  return { id };
}
