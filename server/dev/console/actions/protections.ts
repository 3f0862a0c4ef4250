import { z } from 'zod';
import { emailField, idField } from '@/http/fields';
import { approveAsStaff } from '../../scenarios/protections';
import { createStaffUser } from '../../scenarios/staff';
import { defineAction } from '../action';

export const protectionActions = [
  defineAction({
    path: '/protection-approvals',
    title: 'Approve a protection request',
    body: z.object({ protectionId: idField }),
    run: (sandbox, { protectionId }) => approveAsStaff(sandbox, protectionId),
  }),
  defineAction({
    path: '/staff-users',
    title: 'Give an address access to the staff console',
    body: z.object({ email: emailField }),
    run: (sandbox, { email }) => createStaffUser(sandbox, email),
  }),
];
