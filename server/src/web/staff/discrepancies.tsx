import { Router } from 'express';
import type { ReactElement } from 'react';
import { formatLongInstant } from '@/dates';
import type { Dependencies } from '@/dependencies';
import {
  countOpenDiscrepancies,
  listOpenDiscrepancies,
  resolveDiscrepancy,
  type OpenDiscrepancy,
} from '@/modules/reconciliation/review';
import { POLICY } from '@/policy';
import { EmptyState, QUEUE_ROW_COUNT, QueueCard } from './components';
import { createDecisionHandler, DecisionForm } from './decisions';
import { sendStaffPage } from './layout';
import { OwnerLink } from './owner-facts';
import type { StaffSection } from './section';

const KIND_DESCRIPTIONS = {
  contradiction: {
    title: 'Conflicting report',
    advice: 'A partner reported an outcome that our records rule out. Ask them which is final.',
  },
  invariant: {
    title: 'Journal imbalance',
    advice: 'Our own books do not add up. Tell engineering now.',
  },
  statement: {
    title: 'Statement difference',
    advice: "A partner's statement and our books disagree. Check which one is right.",
  },
  stuck_operation: {
    title: 'Stuck operation',
    advice: 'A call to a partner has no final answer. Ask them whether it went through.',
  },
  excess_reversal: {
    title: 'Taken back twice',
    advice: "A client got back more than they paid. Ask the processor to recover the owner's loss.",
  },
  deleted_owner: {
    title: 'Balance after deletion',
    advice: 'Money moved after this owner left. Pay it out, collect it or write it off.',
  },
};

function DiscrepancyCard({ discrepancy, owner }: OpenDiscrepancy): ReactElement {
  const { title, advice } = KIND_DESCRIPTIONS[discrepancy.kind];
  const action = `/staff/reconciliation/${discrepancy.id}/resolve`;
  return (
    <QueueCard
      isAlert
      title={title}
      subtitle={
        <>
          Found {formatLongInstant(discrepancy.createdAt, POLICY.bank.timeZone)}
          {owner && (
            <>
              {' '}
              for <OwnerLink owner={owner} />
            </>
          )}
        </>
      }
    >
      <p>{advice}</p>
      <details>
        <summary>Technical details</summary>
        <samp>{discrepancy.detail}</samp>
      </details>
      <DecisionForm
        hint="Required. Say what you found and did."
        choices={[{ label: 'Mark resolved', action, requiresReason: true }]}
      />
    </QueueCard>
  );
}

function createRouter(dependencies: Dependencies): Router {
  return Router()
    .get('/', async (_request, response) => {
      const items = await listOpenDiscrepancies(dependencies.db, QUEUE_ROW_COUNT);
      await sendStaffPage(response, {
        title: 'Reconciliation',
        description:
          "Where our books and a partner's differ, and calls to a partner that never finished.",
        content: (
          <>
            {items.length === 0 && (
              <EmptyState
                title="The books agree"
                message="Nothing differs from the partners' statements."
              />
            )}
            {items.map((item) => (
              <DiscrepancyCard key={item.discrepancy.id} {...item} />
            ))}
          </>
        ),
      });
    })
    .post(
      '/:id/resolve',
      createDecisionHandler(async (decision) => {
        await resolveDiscrepancy(dependencies, decision);
        return 'Marked as resolved.';
      }),
    );
}

export const discrepancySection: StaffSection = {
  path: '/reconciliation',
  title: 'Reconciliation',
  countWaiting: countOpenDiscrepancies,
  createRouter,
};
