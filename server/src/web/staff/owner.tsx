import { Router, type Request } from 'express';
import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import type { Dependencies } from '@/dependencies';
import { idParamsSchema } from '@/http/fields';
import { createConflict } from '@/http/problem';
import { parseInput } from '@/http/validation';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { listAccounts } from '@/modules/accounts/accounts';
import { setAccountFrozen } from '@/modules/accounts/freezing';
import type { Account } from '@/modules/accounts/schemas';
import { listStaffDecisions, recordStaffDecision, requireReason } from '@/modules/staff/audit-log';
import { getOwner } from '@/modules/staff/owners';
import type { UserRow } from '@/modules/users/tables';
import { getBusinessName } from '@/modules/users/users';
import { DecisionTable } from './audit-log';
import { FactList, QUEUE_ROW_COUNT, QueueCard, type Fact } from './components';
import { createDecisionHandler, DecisionForm, type DecisionInput } from './decisions';
import { sendStaffPage } from './layout';
import { AccountBadge, buildOwnerFacts, getOwnerRecord } from './owner-facts';

const IDENTITY_LABELS = { pending: 'Pending', approved: 'Approved', rejected: 'Rejected' };

async function decideFreeze(
  dependencies: Dependencies,
  { id, staffUserId, reason }: DecisionInput,
  isFrozen: boolean,
): Promise<string> {
  const owner = await getOwner(dependencies.db, id);
  const status = isFrozen ? 'frozen' : 'active';
  await runOwnerTransaction(dependencies, id, async (transaction) => {
    await recordStaffDecision(transaction, {
      staffUserId,
      action: isFrozen ? 'account_frozen' : 'account_unfrozen',
      subjectId: id,
      summary: getBusinessName(owner),
      reason: requireReason(reason),
    });
    if (await setAccountFrozen(transaction, isFrozen)) return;
    throw createConflict({
      code: 'already_decided',
      detail: `the account of userId ${id} already has status ${status}`,
      userMessage: `This account is already ${status}.`,
    });
  });
  return `The account is now ${status}. The owner has been told.`;
}

function buildProfileFacts(owner: UserRow, account: Account | undefined): Fact[] {
  const { legalName, address, phone, kycStatus } = owner;
  return [
    { label: 'Legal name', value: legalName ?? 'Not given' },
    { label: 'Location', value: address ? `${address.city}, ${address.state}` : 'Not given' },
    { label: 'Phone', value: phone ?? 'Not given' },
    { label: 'Identity check', value: IDENTITY_LABELS[kycStatus] },
    { label: 'Account number', value: account ? `··${account.last4}` : 'None' },
    { label: 'Balance', value: formatAmount(account?.balanceCents ?? 0) },
    { label: 'Available', value: formatAmount(account?.availableCents ?? 0) },
  ];
}

function FreezeForm({ userId, isFrozen }: { userId: string; isFrozen: boolean }): ReactElement {
  return (
    <DecisionForm
      hint="Required. Only staff read it. A frozen account can receive money but not send it."
      choices={[
        {
          label: isFrozen ? 'Unfreeze account' : 'Freeze account',
          action: `/staff/owners/${userId}/${isFrozen ? 'unfreeze' : 'freeze'}`,
          variant: isFrozen ? 'primary' : 'destructive',
          requiresReason: true,
        },
      ]}
    />
  );
}

function getOwnerPath(request: Request): string {
  return `/staff/owners/${parseInput(idParamsSchema, request.params).id}`;
}

export function createOwnerRouter(dependencies: Dependencies): Router {
  const { db } = dependencies;
  return Router()
    .get('/:id', async (request, response) => {
      const { id: userId } = parseInput(idParamsSchema, request.params);
      const owner = await getOwner(db, userId);
      const [record, accounts, decisions] = await Promise.all([
        getOwnerRecord(db, userId),
        listAccounts(db, { userId }),
        listStaffDecisions(db, { userId, limit: QUEUE_ROW_COUNT }),
      ]);
      const account = accounts.find(({ kind }) => kind === 'internal');
      await sendStaffPage(response, {
        title: 'Owner',
        content: (
          <>
            <QueueCard
              title={getBusinessName(owner)}
              subtitle={owner.email}
              badge={<AccountBadge status={account?.status} />}
              facts={
                <>
                  <FactList title="Profile" facts={buildProfileFacts(owner, account)} />
                  <FactList title="History" facts={buildOwnerFacts(owner, record)} />
                </>
              }
            >
              {account && account.status !== 'opening' && (
                <FreezeForm userId={userId} isFrozen={account.status === 'frozen'} />
              )}
            </QueueCard>
            {decisions.items.length > 0 && (
              <>
                <h2>Latest decisions</h2>
                <DecisionTable items={decisions.items} />
              </>
            )}
          </>
        ),
      });
    })
    .post(
      '/:id/freeze',
      createDecisionHandler((input) => decideFreeze(dependencies, input, true), getOwnerPath),
    )
    .post(
      '/:id/unfreeze',
      createDecisionHandler((input) => decideFreeze(dependencies, input, false), getOwnerPath),
    );
}
