import { z } from 'zod';

/** The record that a notification or a transaction opens in the app. */
export const recordLinkSchema = z
  .object({
    type: z.enum([
      'account',
      'goal',
      'transfer',
      'bill_payment',
      'invoice',
      'charge',
      'plan',
      'dispute',
      'formation',
      'devices',
    ]),
    id: z.uuid().optional(),
  })
  .meta({ id: 'RecordLink' });

export type RecordLink = z.infer<typeof recordLinkSchema>;
