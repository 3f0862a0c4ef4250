import type { ReactElement } from 'react';
import { GoalEditor } from '@/components/goals/goal-editor';
import { GoalLoader } from '@/components/goals/goal-loader';
import { buildGoalValues } from '@/lib/goals/goal-values';

export default function EditGoalScreen(): ReactElement {
  return (
    <GoalLoader>
      {(goal) => <GoalEditor goalId={goal.id} initialValues={buildGoalValues(goal)} />}
    </GoalLoader>
  );
}
