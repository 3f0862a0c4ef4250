import { z } from 'zod';
import { reconcileStatements } from '@/modules/reconciliation/reconciliation';
import { FAULT_MODES } from '../../fakes/kit';
import { defineAction } from '../action';

export const coreActions = [
  defineAction({
    path: '/clock',
    title: 'Move the business clock',
    body: z.object({ now: z.iso.datetime({ offset: true }) }),
    async run({ clock }, { now }) {
      await clock.moveTo(new Date(now));
      return { now: clock.now() };
    },
  }),
  defineAction({
    path: '/faults',
    title: "Fail a partner's next call",
    body: z.object({ call: z.string(), mode: z.enum(FAULT_MODES) }),
    run: ({ kit }, fault) => kit.addFault(fault),
  }),
  defineAction({
    path: '/reconciliations',
    title: "Reconcile the partners' statements",
    body: z.object({}),
    run: ({ dependencies }) => reconcileStatements(dependencies),
  }),
];
