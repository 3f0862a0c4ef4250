import { Router } from 'express';
import moment from 'moment';
import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import { formatLongInstant } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { sendDownload } from '@/http/route';
import { parseInput } from '@/http/validation';
import { readEvidence } from '@/modules/disputes/evidence';
import { evidenceParamsSchema, type Dispute } from '@/modules/disputes/schemas';
import {
  countUnansweredDisputes,
  getDisputeOwnerId,
  listUnansweredDisputes,
  respondAsStaff,
} from '@/modules/disputes/staff-review';
import type { UserRow } from '@/modules/users/tables';
import { getBusinessName } from '@/modules/users/users';
import { Badge, EmptyState, FactList, QUEUE_ROW_COUNT, QueueCard } from './components';
import { createDecisionHandler, DecisionForm } from './decisions';
import { sendStaffPage } from './layout';
import type { StaffSection } from './section';

const URGENT_HOURS = 72;

interface DisputeCardProps {
  dispute: Dispute;
  owner: UserRow;
  now: Date;
}

/** Rounds down, as the owner's app does. */
function formatTimeLeft(hourCount: number): string {
  if (hourCount >= 48) return `${Math.floor(hourCount / 24)} days left`;
  return hourCount >= 2 ? `${hourCount} hours left` : 'Under 2 hours left';
}

function DisputeCard({ dispute, owner, now }: DisputeCardProps): ReactElement {
  const basePath = `/staff/disputes/${dispute.id}`;
  const hourCount = moment(dispute.respondBy).diff(now, 'hours');
  const formatInstant = (instant: Date): string => formatLongInstant(instant, owner.timeZone);
  const disputeFacts = [
    { label: 'Reason', value: dispute.reasonTitle },
    { label: 'Client', value: dispute.clientName },
    { label: 'Invoice', value: dispute.invoiceNumber ?? 'None' },
    { label: 'Paid', value: formatInstant(dispute.chargedAt) },
    { label: 'Respond by', value: formatInstant(dispute.respondBy) },
  ];
  const evidenceFacts = dispute.evidenceFiles.map((file) => ({
    label: file.kind === 'upload' ? 'From the owner' : 'Automatic',
    value: <a href={`${basePath}/evidence/${file.id}`}>{file.fileName}</a>,
  }));

  return (
    <QueueCard
      title={getBusinessName(owner)}
      subtitle={<a href={`/staff/owners/${owner.id}`}>{owner.email}</a>}
      amount={formatAmount(dispute.amountCents)}
      badge={
        <Badge tone={hourCount < URGENT_HOURS ? 'error' : 'warning'}>
          {formatTimeLeft(hourCount)}
        </Badge>
      }
      facts={
        <>
          <FactList title="Dispute" facts={disputeFacts} />
          <FactList title="Evidence" facts={evidenceFacts} />
        </>
      }
    >
      {dispute.statement && (
        <details>
          <summary>Owner’s statement</summary>
          <p className="user-text">{dispute.statement}</p>
        </details>
      )}
      <DecisionForm
        hint="Required to reject. The owner reads it."
        choices={[
          {
            label: 'Reject and concede',
            action: `${basePath}/reject`,
            variant: 'destructive',
            requiresReason: true,
          },
          { label: 'Approve and send', action: `${basePath}/approve` },
        ]}
      />
    </QueueCard>
  );
}

function createRouter(dependencies: Dependencies): Router {
  const { db, clock } = dependencies;
  return Router()
    .get('/', async (_request, response) => {
      const now = clock.now();
      const items = await listUnansweredDisputes(db, { now, limit: QUEUE_ROW_COUNT });
      await sendStaffPage(response, {
        title: 'Disputes',
        description:
          'Approve to send the evidence now, or reject to concede. At the deadline the evidence is sent automatically.',
        content:
          items.length === 0 ? (
            <EmptyState title="No open disputes" message="New disputes appear here by deadline." />
          ) : (
            items.map((item) => <DisputeCard key={item.dispute.id} {...item} now={now} />)
          ),
      });
    })
    .get('/:id/evidence/:fileId', async (request, response) => {
      const params = parseInput(evidenceParamsSchema, request.params);
      const userId = await getDisputeOwnerId(db, params.id);
      const file = await readEvidence(dependencies, { userId, ...params });
      await sendDownload(response.set('Cache-Control', 'no-store'), file);
    })
    .post(
      '/:id/approve',
      createDecisionHandler(async (decision) => {
        const dispute = await respondAsStaff(dependencies, { ...decision, response: 'evidence' });
        return `The evidence for ${dispute.clientName}’s dispute is on its way to the network.`;
      }),
    )
    .post(
      '/:id/reject',
      createDecisionHandler(async (decision) => {
        const dispute = await respondAsStaff(dependencies, { ...decision, response: 'accepted' });
        return `${dispute.clientName}’s dispute was conceded.`;
      }),
    );
}

export const disputeSection: StaffSection = {
  path: '/disputes',
  title: 'Disputes',
  countWaiting: countUnansweredDisputes,
  createRouter,
};
