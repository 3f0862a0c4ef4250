import type { ReactElement } from 'react';
import { AccountGate } from '@/components/accounts/account-gate';
import { BillList } from '@/components/bills/bill-list';

export default function BillsScreen(): ReactElement {
  return <AccountGate feature="bills">{() => <BillList />}</AccountGate>;
}
