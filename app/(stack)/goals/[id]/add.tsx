import type { ReactElement } from 'react';
import { GoalMovementScreen } from '@/components/goals/goal-movement-screen';

export default function AddToGoalScreen(): ReactElement {
  return <GoalMovementScreen direction="add" />;
}
