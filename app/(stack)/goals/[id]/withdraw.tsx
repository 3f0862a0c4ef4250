import type { ReactElement } from 'react';
import { GoalMovementScreen } from '@/components/goals/goal-movement-screen';

export default function WithdrawFromGoalScreen(): ReactElement {
  return <GoalMovementScreen direction="withdraw" />;
}
