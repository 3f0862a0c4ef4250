import { z } from 'zod';
import { amountCentsField, idField } from '@/http/fields';
import {
  expireBankAccess,
  linkBank,
  rejectTransfer,
  reportBankTransaction,
} from '../../scenarios/banking';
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
    async run(sandbox, options) {
      const owner = await createOwnerWithAccount(sandbox, options);
      const linkedAccount = await linkBank(sandbox, { userId: owner.userId });
      return { ...owner, linkedAccountId: linkedAccount.id };
    },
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
  defineAction({
    path: '/transfer-rejections',
    title: 'Fail or return a transfer',
    body: z.object({ transferId: idField }),
    run: rejectTransfer,
  }),
  defineAction({
    path: '/bank-transactions',
    title: 'Add activity at a linked bank',
    body: z.object({
      accountId: idField,
      amountCents: z.int(),
      description: z.string().optional(),
    }),
    run: reportBankTransaction,
  }),
  defineAction({
    path: '/bank-disconnections',
    title: 'Make a linked bank ask to reconnect',
    body: z.object({ accountId: idField }),
    run: expireBankAccess,
  }),
];
