import type { ReactElement } from 'react';
import { AccountGate } from '@/components/accounts/account-gate';
import { GoalList } from '@/components/goals/goal-list';

export default function GoalsScreen(): ReactElement {
  return <AccountGate feature="goals">{() => <GoalList />}</AccountGate>;
}
