import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Goal } from '@/lib/api/generated';
import { describeOutlook, describeRule } from '@/lib/goals/descriptions';
import { openRecord } from '@/lib/navigation';
import { GoalIcon } from './goal-icon';
import { GoalProgress } from './goal-progress';

export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={() => openRecord({ type: 'goal', id: goal.id })}>
      <View className="flex-row items-center gap-3">
        <GoalIcon goal={goal} />
        <View className="flex-1">
          <Text variant="row" numberOfLines={2}>
            {goal.name}
          </Text>
          <Text variant="caption" color="muted">
            {describeRule(goal)}
          </Text>
        </View>
        {!goal.active && <Badge label={t('goals.off')} />}
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AmountText variant="heading" amountCents={goal.balanceCents} />
        <Text variant="caption" color="muted">
          {describeOutlook(goal)}
        </Text>
      </View>
      <GoalProgress goal={goal} />
    </Card>
  );
}
