import { z } from 'zod';
import { idField } from '@/http/fields';
import { returnBillPayment } from '../../scenarios/bills';
import { defineAction } from '../action';

export const billActions = [
  defineAction({
    path: '/bill-returns',
    title: 'Return a bill payment',
    body: z.object({ billPaymentId: idField }),
    run: returnBillPayment,
  }),
];
