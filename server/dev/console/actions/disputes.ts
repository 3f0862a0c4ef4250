import { z } from 'zod';
import { idField } from '@/http/fields';
import { DISPUTE_REASONS } from '@/providers/card-disputes';
import { decideDispute, openDispute } from '../../scenarios/disputes';
import { defineAction } from '../action';

export const disputeActions = [
  defineAction({
    path: '/disputes',
    title: 'Open a dispute',
    body: z.object({
      chargeId: idField,
      respondBy: z.iso.datetime({ offset: true }).optional(),
      reason: z.enum(DISPUTE_REASONS).optional(),
    }),
    run: openDispute,
  }),
  defineAction({
    path: '/dispute-decisions',
    title: 'Decide a dispute',
    body: z.object({ disputeId: idField, outcome: z.enum(['won', 'lost']) }),
    run: decideDispute,
  }),
];
