import { requestEin } from '@/modules/formations/ein';
import { approveFormationAsStaff, createSubmittedFormation } from '../scenarios/formations';
import type { DemoOwner } from './demo-owner';

/** The fake state and the fake IRS each answer by the next day. */
export function scheduleCompany({ sandbox, timeline, userId }: DemoOwner): void {
  timeline.schedule(146, async () => {
    const { id } = await createSubmittedFormation(sandbox, { userId });
    timeline.schedule(145, () => approveFormationAsStaff(sandbox, { formationId: id }));
    timeline.schedule(142, () => requestEin(sandbox.dependencies, { userId, id }));
  });
}
