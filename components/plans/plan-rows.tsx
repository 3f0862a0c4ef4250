import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/tones';
import type { Plan, PlanRun } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/dates';
import { openRecord } from '@/lib/navigation';
import { getPlanStage, PLAN_STAGE_TONES } from '@/lib/plans/plan-stage';

export function PlanRow({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const stage = getPlanStage(plan);
  const interval = t(`charges.interval.${plan.interval}`);
  const date = formatShortDate(plan.lastRun.retryOn ?? plan.nextRunAt);
  return (
    <ListRow
      title={plan.clientName}
      subtitle={plan.active ? t('plans.next', { interval, date }) : interval}
      leading={<Avatar name={plan.clientName} />}
      trailing={
        <>
          <AmountText amountCents={plan.amountCents} />
          <Badge label={t(`plans.stages.${stage}`)} tone={PLAN_STAGE_TONES[stage]} />
        </>
      }
      onPress={() => openRecord({ type: 'plan', id: plan.id })}
    />
  );
}

const RUN_ICONS: Record<PlanRun['status'], { name: IconName; tone: Tone }> = {
  pending: { name: 'schedule', tone: 'primary' },
  succeeded: { name: 'check', tone: 'success' },
  failed: { name: 'close', tone: 'error' },
  refunded: { name: 'undo', tone: 'muted' },
  disputed: { name: 'gavel', tone: 'warning' },
};

export function PlanRunRow({
  run,
  amountCents,
}: {
  run: PlanRun;
  amountCents: number;
}): ReactElement {
  const { t } = useTranslation();
  const icon = RUN_ICONS[run.status];
  const retryNote =
    run.retryIndex > 0 && t('plans.runs.retryOf', { date: formatShortDate(run.periodDate) });
  return (
    <ListRow
      title={formatShortDate(run.createdAt)}
      subtitle={[retryNote, run.failureReason].filter(Boolean).join(' · ')}
      leading={<IconDisc {...icon} />}
      trailing={
        <>
          <AmountText
            amountCents={amountCents}
            color={run.status === 'failed' ? 'muted' : 'foreground'}
          />
          <Badge label={t(`charges.status.${run.status}`)} tone={icon.tone} />
        </>
      }
      onPress={() => openRecord({ type: 'charge', id: run.chargeId })}
    />
  );
}
