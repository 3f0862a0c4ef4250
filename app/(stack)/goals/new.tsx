import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountGate } from '@/components/accounts/account-gate';
import { GoalEditor } from '@/components/goals/goal-editor';
import { buildNewGoalValues } from '@/lib/goals/goal-values';

export default function NewGoalScreen(): ReactElement {
  const { preset } = useLocalSearchParams<{ preset?: string }>();
  return (
    <AccountGate feature="goals">
      {() => <GoalEditor initialValues={buildNewGoalValues(preset === 'taxes')} />}
    </AccountGate>
  );
}
