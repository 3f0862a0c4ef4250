import { Router } from 'express';
import type { ReactElement } from 'react';
import { formatLongInstant } from '@/dates';
import { pageQuerySchema } from '@/http/pagination';
import { parseInput } from '@/http/validation';
import { listStaffDecisions, type AuditLogItem } from '@/modules/staff/audit-log';
import { POLICY } from '@/policy';
import { DataTable, EmptyState, type Column } from './components';
import { sendStaffPage } from './layout';
import type { StaffSection } from './section';

function formatAction(action: string): string {
  const words = action.replace(/[_.]/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

const COLUMNS: Column<AuditLogItem>[] = [
  {
    title: 'Decision',
    render: ({ action, summary, subjectId }) => (
      <>
        <strong>{formatAction(action)}</strong>
        <p className="caption">{summary ?? subjectId}</p>
      </>
    ),
  },
  {
    title: 'Owner',
    render: ({ userId, ownerEmail }) =>
      userId ? <a href={`/staff/owners/${userId}`}>{ownerEmail}</a> : 'None',
  },
  {
    title: 'Reason',
    render: ({ reason }) => (
      <span className={reason ? 'user-text' : 'muted'}>{reason ?? 'None given'}</span>
    ),
  },
  {
    title: 'Reviewer',
    render: ({ staffEmail, createdAt }) => (
      <>
        {staffEmail}
        <p className="caption">{formatLongInstant(createdAt, POLICY.bank.timeZone)}</p>
      </>
    ),
  },
];

export function DecisionTable({ items }: { items: AuditLogItem[] }): ReactElement {
  return <DataTable caption="Staff decisions, newest first" columns={COLUMNS} rows={items} />;
}

export const auditLogSection: StaffSection = {
  path: '/audit-log',
  title: 'Audit log',
  createRouter: ({ db }) =>
    Router().get('/', async (request, response) => {
      const query = parseInput(pageQuerySchema, request.query);
      const { items, nextCursor } = await listStaffDecisions(db, query);
      await sendStaffPage(response, {
        title: 'Audit log',
        description: 'Every staff decision: who made it, when and why.',
        content:
          items.length === 0 ? (
            <EmptyState
              title="No decisions yet"
              message="Decisions appear here as they are made."
            />
          ) : (
            <>
              <DecisionTable items={items} />
              {nextCursor && (
                <a className="standalone-link" href={`?cursor=${encodeURIComponent(nextCursor)}`}>
                  Older decisions
                </a>
              )}
            </>
          ),
      });
    }),
};
