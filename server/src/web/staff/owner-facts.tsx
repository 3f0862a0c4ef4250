import type { ReactElement } from 'react';
import { formatAmount } from '@shared/amounts';
import { formatLongDate, getLocalDate } from '@/dates';
import type { Database } from '@/db/database';
import { findInternalAccount } from '@/modules/accounts/accounts';
import type { AccountRow } from '@/modules/accounts/tables';
import { getCreditProfile } from '@/modules/invoice-payments/credit-profile';
import type { CreditProfile } from '@/modules/invoice-payments/schemas';
import { getInvoiceHistory, type InvoiceHistory } from '@/modules/protections/history';
import type { UserRow } from '@/modules/users/tables';
import { getBusinessName } from '@/modules/users/users';
import { Badge, type Fact } from './components';

export interface OwnerRecord {
  account: AccountRow | undefined;
  history: InvoiceHistory;
  creditProfile: CreditProfile;
}

export async function getOwnerRecord(db: Database, userId: string): Promise<OwnerRecord> {
  const [account, history, creditProfile] = await Promise.all([
    findInternalAccount({ db, userId }),
    getInvoiceHistory(db, { userId }),
    getCreditProfile(db, userId),
  ]);
  return { account, history, creditProfile };
}

/** Dates are shown in the owner's time zone, which is the one that their due dates follow. */
export function formatOwnerDate(instant: Date, owner: UserRow): string {
  return formatLongDate(getLocalDate(instant, owner.timeZone));
}

export function OwnerLink({ owner }: { owner: UserRow }): ReactElement {
  const name = owner.legalName ? getBusinessName(owner) : owner.email;
  return <a href={`/staff/owners/${owner.id}`}>{name}</a>;
}

export function AccountBadge({ status }: { status?: AccountRow['status'] | null }): ReactElement {
  if (status === 'active') return <Badge tone="success">Active</Badge>;
  if (status === 'frozen') return <Badge tone="error">Frozen</Badge>;
  return <Badge tone="muted">{status === 'opening' ? 'Opening' : 'No account'}</Badge>;
}

function WarningCount({ count }: { count: number }): ReactElement {
  return count > 0 ? <Badge tone="error">{count}</Badge> : <>0</>;
}

export function buildHistoryFacts(history: InvoiceHistory): Fact[] {
  return [
    { label: 'Invoices paid', value: `${history.paidCount} of ${history.sentCount}` },
    { label: 'Overdue now', value: <WarningCount count={history.overdueCount} /> },
    { label: 'Funded and repaid', value: history.recoveredCount },
    { label: 'Written off', value: <WarningCount count={history.writtenOffCount} /> },
    { label: 'Open exposure', value: formatAmount(history.exposureCents) },
  ];
}

export function buildOwnerFacts(owner: UserRow, { history, creditProfile }: OwnerRecord): Fact[] {
  const { paidCount, onTimeCount } = creditProfile;
  return [
    { label: 'Joined', value: formatOwnerDate(owner.createdAt, owner) },
    {
      label: 'Paid online on time',
      value: paidCount > 0 ? `${onTimeCount} of ${paidCount}` : 'None yet',
    },
    ...buildHistoryFacts(history),
  ];
}
