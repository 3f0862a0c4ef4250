import { z } from 'zod';
import { LIMITS } from '@shared/limits';
import { createMultilineTextField, idField, instantField } from '@/http/fields';
import { pageQuerySchema } from '@/http/pagination';
import { DISPUTE_REASONS } from '@/providers/card-disputes';
import { DISPUTE_RESPONDERS, DISPUTE_RESPONSES, DISPUTE_STATUSES, EVIDENCE_KINDS } from './tables';

export const evidenceFileSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(EVIDENCE_KINDS),
    fileName: z.string(),
    contentType: z.string(),
    sizeBytes: z.int().nullable(),
    uri: z.string(),
  })
  .meta({ id: 'EvidenceFile' });

export type EvidenceFile = z.infer<typeof evidenceFileSchema>;

export const disputeSummarySchema = z
  .object({
    id: z.uuid(),
    chargeId: z.uuid(),
    clientName: z.string(),
    invoiceId: z.uuid().nullable(),
    invoiceNumber: z.string().nullable(),
    chargedAt: instantField,
    reason: z.enum(DISPUTE_REASONS),
    reasonTitle: z.string(),
    amountCents: z.int(),
    feeCents: z.int(),
    status: z.enum(DISPUTE_STATUSES),
    respondBy: instantField,
    isLocked: z.boolean().describe('True once the evidence and the response cannot change.'),
    response: z.enum(DISPUTE_RESPONSES).nullable(),
    respondedBy: z.enum(DISPUTE_RESPONDERS).nullable(),
    respondedAt: instantField.nullable(),
    decidedAt: instantField.nullable(),
    createdAt: instantField,
  })
  .meta({ id: 'DisputeSummary' });

export type DisputeSummary = z.infer<typeof disputeSummarySchema>;

export const disputeSchema = z
  .object({
    ...disputeSummarySchema.shape,
    claim: z.string(),
    suggestions: z.array(z.string()),
    statement: z.string(),
    evidence: z.array(z.string()).describe('The URIs of `evidenceFiles`.'),
    evidenceFiles: z.array(evidenceFileSchema),
  })
  .meta({ id: 'Dispute' });

export type Dispute = z.infer<typeof disputeSchema>;

export const disputeQuerySchema = pageQuerySchema.extend({
  state: z.enum(['undecided', 'all']).default('all'),
});

export type DisputeQuery = z.output<typeof disputeQuerySchema>;

export const statementInputSchema = z.object({
  statement: createMultilineTextField(LIMITS.notesLength),
});

export const evidenceParamsSchema = z.object({ id: idField, fileId: idField });
