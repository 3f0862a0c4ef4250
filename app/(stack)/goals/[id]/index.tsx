import type { ReactElement } from 'react';
import { GoalDetail } from '@/components/goals/goal-detail';
import { GoalLoader } from '@/components/goals/goal-loader';

export default function GoalScreen(): ReactElement {
  return <GoalLoader>{(goal) => <GoalDetail goal={goal} />}</GoalLoader>;
}
