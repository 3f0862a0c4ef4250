import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { GoalMovement } from '@/lib/api/generated';
import { formatDay } from '@/lib/dates';

export function MovementRow({ movement }: { movement: GoalMovement }): ReactElement {
  const { t } = useTranslation();
  const { amountCents, reason, detail, createdAt } = movement;
  if (reason === 'skipped') {
    return (
      <ListRow
        title={detail}
        subtitle={`${t('goals.detail.skippedReason')} · ${formatDay(createdAt)}`}
        leading={<IconDisc name="redo" tone="warning" />}
        trailing={
          <>
            <AmountText amountCents={amountCents} color="muted" className="line-through" />
            <Badge label={t('goals.detail.skipped')} tone="warning" />
          </>
        }
      />
    );
  }
  const inflowIcon = reason === 'sweep' ? 'autorenew' : 'add';
  return (
    <ListRow
      title={detail}
      subtitle={formatDay(createdAt)}
      leading={
        amountCents > 0 ? (
          <IconDisc name={inflowIcon} tone="success" />
        ) : (
          <IconDisc name="remove" tone="muted" />
        )
      }
      trailing={<AmountText isSigned amountCents={amountCents} />}
    />
  );
}
