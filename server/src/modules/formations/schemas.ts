import { z } from 'zod';
import { hasAtMostDecimals } from '@shared/decimals';
import {
  ENTITY_TYPES,
  FORMATION_STATES,
  FORMATION_STEPS,
  MAXIMUM_MEMBER_COUNT,
  PERCENT_DECIMAL_COUNT,
} from '@shared/formation';
import { LIMITS } from '@shared/limits';
import { createTextField, instantField, nameField } from '@/http/fields';
import { EIN_STATUSES, FORMATION_STATUSES } from './tables';

const entityTypeField = z.enum(ENTITY_TYPES).meta({ id: 'EntityType' });
const stateField = z.enum(FORMATION_STATES).meta({ id: 'FormationState' });
const stepField = z.enum(FORMATION_STEPS).meta({ id: 'FormationStep' });
/** May be empty until the draft is submitted. */
const draftTextField = createTextField(LIMITS.nameLength);

const memberSchema = z
  .object({
    name: draftTextField,
    percent: z
      .number()
      .min(0)
      .max(100)
      .refine(
        (percent) => hasAtMostDecimals(percent, PERCENT_DECIMAL_COUNT),
        'Use at most two decimals.',
      ),
  })
  .meta({ id: 'FormationMember' });

const registeredAgentSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('provided') }),
    z.object({
      kind: z.literal('own'),
      name: draftTextField,
      line1: draftTextField,
      city: draftTextField,
      zip: draftTextField,
    }),
  ])
  .meta({ id: 'RegisteredAgent' });

export const formationInputSchema = z
  .object({
    entityType: entityTypeField,
    state: stateField,
    name: draftTextField,
    members: z.array(memberSchema).max(MAXIMUM_MEMBER_COUNT),
    registeredAgent: registeredAgentSchema,
    step: stepField,
  })
  .partial()
  .meta({ id: 'FormationInput' });

export type FormationInput = z.output<typeof formationInputSchema>;

export const formationSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    entityType: z.union([entityTypeField, z.null()]),
    state: z.union([stateField, z.null()]),
    name: z.string(),
    members: z.array(memberSchema),
    registeredAgent: z.union([registeredAgentSchema, z.null()]),
    step: stepField,
    status: z.enum(FORMATION_STATUSES).meta({ id: 'FormationStatus' }),
    submittedAt: instantField.nullable(),
    approvedAt: instantField.nullable(),
    filedAt: instantField.nullable(),
    fileNumber: z.string().nullable(),
    rejectedAt: instantField.nullable(),
    rejectionReason: z.string().nullable(),
    einStatus: z.enum(EIN_STATUSES),
    ein: z.string().nullable(),
    einRequestedAt: instantField.nullable(),
    einIssuedAt: instantField.nullable(),
    einFailureReason: z.string().nullable(),
    createdAt: instantField,
  })
  .meta({ id: 'Formation' });

export type Formation = z.infer<typeof formationSchema>;

/** Phones cache the list, so it leaves the EIN out. */
export const formationSummarySchema = formationSchema
  .omit({ ein: true })
  .meta({ id: 'FormationSummary' });

export type FormationSummary = z.infer<typeof formationSummarySchema>;

export const nameQuerySchema = z.object({ state: stateField, name: nameField });

export const nameAvailabilitySchema = z
  .object({ isAvailable: z.boolean() })
  .meta({ id: 'NameAvailability' });

export const feeEstimateSchema = z
  .object({
    entityType: entityTypeField,
    state: stateField,
    filingFeeCents: z.int(),
    yearlyFeeCents: z.int(),
    agentYearlyFeeCents: z.int(),
    asOf: z.iso.date(),
  })
  .meta({ id: 'FormationFeeEstimate' });
