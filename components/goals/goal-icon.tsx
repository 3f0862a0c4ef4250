import type { ReactElement } from 'react';
import { IconDisc } from '@/components/ui/icon';
import type { Goal } from '@/lib/api/generated';

export function GoalIcon({ goal }: { goal: Goal }): ReactElement {
  return <IconDisc name="savings" tone={goal.active ? 'primary' : 'muted'} />;
}
