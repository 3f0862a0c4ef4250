import { z } from 'zod';
import { amountCentsField, idField } from '@/http/fields';
import { createOwnerWithAccount, postDeposit } from '../../scenarios/owners';
import { defineAction } from '../action';

export const bankingActions = [
  defineAction({
    path: '/owners',
    title: 'Create an approved owner',
    body: z.object({
      timeZone: z.string().default('America/New_York'),
      availableCents: z.int().min(0).optional(),
    }),
    run: createOwnerWithAccount,
  }),
  defineAction({
    path: '/deposits',
    title: 'Report a deposit',
    body: z.object({
      accountId: idField,
      amountCents: amountCentsField,
      reference: z.string().optional(),
      senderName: z.string().optional(),
    }),
    run: postDeposit,
  }),
];
