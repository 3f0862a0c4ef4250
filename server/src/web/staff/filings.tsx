import { Router } from 'express';
import type { ReactElement } from 'react';
import { listFlaggedWords, type RegisteredAgent } from '@shared/formation';
import { US_STATES } from '@shared/identity';
import { formatLongInstant } from '@/dates';
import type { Dependencies } from '@/dependencies';
import { parseFiling } from '@/modules/formations/filing-rules';
import {
  approveFormation,
  countWaitingFormations,
  listWaitingFormations,
  rejectFormation,
  type WaitingFormation,
} from '@/modules/formations/review';
import { POLICY } from '@/policy';
import { Badge, EmptyState, FactList, QUEUE_ROW_COUNT, QueueCard } from './components';
import { createDecisionHandler, DecisionForm } from './decisions';
import { sendStaffPage } from './layout';
import type { StaffSection } from './section';

const ENTITY_LABELS = {
  llc: { name: 'LLC', members: 'Members' },
  c_corp: { name: 'C Corp', members: 'Shareholders' },
};

function describeAgent(agent: RegisteredAgent, state: string): string {
  if (agent.kind === 'provided') return 'Our filing partner';
  return `${agent.name}, ${agent.line1}, ${agent.city}, ${state} ${agent.zip}`;
}

function FilingCard({ formation, owner }: WaitingFormation): ReactElement {
  const { entityType, state, name, members, registeredAgent } = parseFiling(formation);
  const { submissionId, submittedAt, userId } = formation;
  const labels = ENTITY_LABELS[entityType];
  const flaggedWords = listFlaggedWords(name);
  const filingFacts = [
    { label: 'Type', value: `${US_STATES[state]} ${labels.name}` },
    { label: 'Registered agent', value: describeAgent(registeredAgent, state) },
    { label: 'Owner', value: <a href={`/staff/owners/${userId}`}>{owner.legalName}</a> },
    { label: 'Email', value: owner.email },
  ];
  const memberFacts = members.map((member) => ({
    label: member.name,
    value: `${member.percent}%`,
  }));

  return (
    <QueueCard
      title={name}
      subtitle={submittedAt && `Submitted ${formatLongInstant(submittedAt, POLICY.bank.timeZone)}`}
      badge={flaggedWords.length > 0 && <Badge tone="warning">Flagged name</Badge>}
      facts={
        <>
          <FactList title="Filing" facts={filingFacts} />
          <FactList title={labels.members} facts={memberFacts} />
        </>
      }
    >
      {flaggedWords.length > 0 && (
        <p className="notice tone-warning">
          Restricted in company names: {flaggedWords.join(', ')}. The state may ask for a
          regulator&apos;s consent.
        </p>
      )}
      <DecisionForm
        hint="Required to reject. The owner reads it."
        choices={[
          {
            label: 'Reject',
            action: `/staff/filings/${submissionId}/reject`,
            variant: 'destructive',
            requiresReason: true,
          },
          { label: 'Approve and file', action: `/staff/filings/${submissionId}/approve` },
        ]}
      />
    </QueueCard>
  );
}

function createRouter(dependencies: Dependencies): Router {
  return Router()
    .get('/', async (_request, response) => {
      const items = await listWaitingFormations(dependencies.db, QUEUE_ROW_COUNT);
      await sendStaffPage(response, {
        title: 'Incorporation filings',
        description: 'Oldest first. Approving sends the filing to the state.',
        content:
          items.length === 0 ? (
            <EmptyState title="No filings are waiting" message="New submissions appear here." />
          ) : (
            items.map((item) => <FilingCard key={item.formation.id} {...item} />)
          ),
      });
    })
    .post(
      '/:id/approve',
      createDecisionHandler(async ({ id, ...decision }) => {
        const { name } = await approveFormation(dependencies, { submissionId: id, ...decision });
        return `${name} is on its way to the state.`;
      }),
    )
    .post(
      '/:id/reject',
      createDecisionHandler(async ({ id, ...decision }) => {
        const { name } = await rejectFormation(dependencies, { submissionId: id, ...decision });
        return `${name} went back to its owner for a correction.`;
      }),
    );
}

export const filingSection: StaffSection = {
  path: '/filings',
  title: 'Filings',
  countWaiting: countWaitingFormations,
  createRouter,
};
