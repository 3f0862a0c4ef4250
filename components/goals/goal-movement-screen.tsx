import type { ReactElement } from 'react';
import { AccountGate } from '@/components/accounts/account-gate';
import { GoalLoader } from './goal-loader';
import { GoalMovementFlow } from './goal-movement-flow';

export function GoalMovementScreen({ direction }: { direction: 'add' | 'withdraw' }): ReactElement {
  return (
    <AccountGate feature="goals">
      {(account) => (
        <GoalLoader>
          {(goal) => <GoalMovementFlow direction={direction} goal={goal} account={account} />}
        </GoalLoader>
      )}
    </AccountGate>
  );
}
