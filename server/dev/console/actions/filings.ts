import { z } from 'zod';
import { createTextField, idField } from '@/http/fields';
import { REASON_LENGTH } from '@/modules/staff/audit-log';
import {
  approveFormationAsStaff,
  decideEinRequest,
  decideFiling,
} from '../../scenarios/formations';
import { defineAction } from '../action';

const partnerDecisionSchema = z.object({
  formationId: idField,
  rejectionReason: createTextField(REASON_LENGTH).min(1).optional(),
});

export const filingActions = [
  defineAction({
    path: '/formation-approvals',
    title: 'Approve a filing as staff',
    body: z.object({ formationId: idField }),
    run: approveFormationAsStaff,
  }),
  defineAction({
    path: '/filing-decisions',
    title: 'Have the state file or reject a company',
    body: partnerDecisionSchema,
    run: decideFiling,
  }),
  defineAction({
    path: '/ein-decisions',
    title: 'Have the IRS issue or refuse an EIN',
    body: partnerDecisionSchema,
    run: decideEinRequest,
  }),
];
