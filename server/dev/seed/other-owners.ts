import type { Sandbox } from '../sandbox';
import { getAccountRef } from '../scenarios/banking';
import { createSubmittedFormation } from '../scenarios/formations';
import { createSentInvoice } from '../scenarios/invoices';
import { createApprovedOwner, createOwnerWithAccount } from '../scenarios/owners';
import { createProtectionRequest } from '../scenarios/protections';
import type { Timeline } from './timeline';

/** The bank's event is lost, so reconciliation finds the deposit and reports it to staff. */
async function postDepositWithoutEvent(sandbox: Sandbox, accountId: string): Promise<void> {
  const accountRef = await getAccountRef(sandbox, accountId);
  await sandbox.fakes.ledger.reportDeposit({
    accountRef,
    amountCents: 42_500,
    senderName: 'Stock photo royalties',
  });
  for (const event of await sandbox.kit.listEvents()) {
    if (event.body.includes(accountRef)) await event.acknowledge();
  }
}

/** An owner who has work in the staff queues. */
async function createOwnerInReview(sandbox: Sandbox, timeline: Timeline): Promise<void> {
  const legalName = 'Theo Marsh';
  const { userId, accountId } = await createOwnerWithAccount(sandbox, {
    email: 'theo@marsh.example',
    legalName,
    businessName: 'Marsh Photography',
    dob: '1986-09-03',
    address: { line1: '57 Depot Street', city: 'Asheville', state: 'NC', zip: '28801' },
    availableCents: 186_000,
  });
  timeline.schedule(3, () => postDepositWithoutEvent(sandbox, accountId));
  timeline.schedule(2, async () => {
    const { id: invoiceId } = await createSentInvoice(sandbox, {
      userId,
      client: { name: 'Larkspur Outfitters', email: 'ap@larkspur.example' },
      items: [{ desc: 'Catalog shoot, days', qty: 3, unitCents: 220_000 }],
      dueDate: timeline.getDate(-43),
    });
    await createProtectionRequest(sandbox, { userId, invoiceId });
  });
  timeline.schedule(1, () =>
    createSubmittedFormation(sandbox, {
      userId,
      state: 'DE',
      name: 'Marsh Photography LLC',
      members: [{ name: legalName, percent: 100 }],
    }),
  );
}

export function scheduleOtherOwners(sandbox: Sandbox, timeline: Timeline): void {
  timeline.schedule(20, () => createOwnerInReview(sandbox, timeline));
  timeline.schedule(0, () =>
    createApprovedOwner(sandbox, {
      email: 'sam@okafor.example',
      legalName: 'Sam Okafor',
      businessName: 'Okafor Audio',
      dob: '1994-11-21',
      address: { line1: '930 Euclid Avenue', city: 'Atlanta', state: 'GA', zip: '30307' },
    }),
  );
}
