import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { LIMITS } from '@shared/limits';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createTextField } from '@/http/fields';
import { parseInput } from '@/http/validation';
import { searchOwners, type OwnerMatch } from '@/modules/staff/owners';
import { DataTable, EmptyState, QUEUE_ROW_COUNT, type Column } from './components';
import { sendStaffPage } from './layout';
import { createOwnerRouter } from './owner';
import { AccountBadge, formatOwnerDate, OwnerLink } from './owner-facts';
import type { StaffSection } from './section';

const searchSchema = z.object({ query: createTextField(LIMITS.emailLength).default('') });

const COLUMNS: Column<OwnerMatch>[] = [
  {
    title: 'Owner',
    render: ({ owner }) => (
      <>
        <OwnerLink owner={owner} />
        {owner.businessName && <p className="caption">{owner.legalName}</p>}
      </>
    ),
  },
  { title: 'Email', render: ({ owner }) => owner.email },
  { title: 'Joined', render: ({ owner }) => formatOwnerDate(owner.createdAt, owner) },
  { title: 'Account', render: ({ accountStatus }) => <AccountBadge status={accountStatus} /> },
];

async function sendSearchPage(db: Database, request: Request, response: Response): Promise<void> {
  const { query } = parseInput(searchSchema, request.query);
  const matches = await searchOwners(db, { query, limit: QUEUE_ROW_COUNT });
  await sendStaffPage(response, {
    title: 'Owners',
    description: 'Find an owner to see their history, or to freeze or unfreeze their account.',
    content: (
      <>
        <form role="search" className="search">
          <label className="field">
            Email, name or business
            <input type="search" name="query" defaultValue={query} maxLength={LIMITS.emailLength} />
          </label>
          <button className="button">Search</button>
        </form>
        {matches.length === 0 ? (
          <EmptyState title="No owner matches" message="Try part of their email address." />
        ) : (
          <DataTable caption="Owners, newest first" columns={COLUMNS} rows={matches} />
        )}
        {matches.length === QUEUE_ROW_COUNT && (
          <p className="caption">Showing the newest {QUEUE_ROW_COUNT}. Search to find others.</p>
        )}
      </>
    ),
  });
}

export const ownerSection: StaffSection = {
  path: '/owners',
  title: 'Owners',
  createRouter: (dependencies: Dependencies) =>
    Router()
      .get('/', (request, response) => sendSearchPage(dependencies.db, request, response))
      .use(createOwnerRouter(dependencies)),
};
