import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RelatedRecords } from '@/components/charges/related-records';
import { AmountHero } from '@/components/ui/amount-hero';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/lib/api/generated';
import { formatLongDate, formatShortDate, formatUpdateTime } from '@/lib/dates';
import { getPlanStage, PLAN_STAGE_TONES, type PlanStage } from '@/lib/plans/plan-stage';

const STAGES_WITH_FAILED_METHOD: PlanStage[] = ['retrying', 'declined', 'method_removed'];

function PlanDetails({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {plan.description ? (
        <SummaryRow label={t('plans.details.description')} value={plan.description} />
      ) : null}
      {plan.active && (
        <SummaryRow
          label={t('plans.details.next')}
          value={formatLongDate(plan.lastRun.retryOn ?? plan.nextRunAt)}
        />
      )}
      <SummaryRow label={t('plans.details.method')} value={plan.methodLabel} />
      <SummaryRow label={t('plans.details.started')} value={formatLongDate(plan.createdAt)} />
      <Divider />
      <View className="flex-row gap-2 pt-1">
        <Icon name="verified-user" size={18} color="primary" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">
            {t('plans.consent.title', { time: formatUpdateTime(plan.consentedAt) })}
          </Text>
          <Text variant="caption" color="muted">
            {t('plans.consent.quote', { text: plan.consentText })}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function PlanOverview({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const stage = getPlanStage(plan);
  const tone = PLAN_STAGE_TONES[stage];
  const date = formatShortDate(plan.stoppedAt ?? plan.lastRun.retryOn ?? plan.nextRunAt);
  return (
    <>
      <AmountHero label={plan.clientName} amountCents={plan.amountCents}>
        <Badge label={t(`charges.interval.${plan.interval}`)} />
        <Badge label={t(`plans.stages.${stage}`)} tone={tone} />
      </AmountHero>
      {stage !== 'active' && (
        <Notice
          tone={tone}
          title={t(`plans.notices.${stage}.title`, { date })}
          body={t(`plans.notices.${stage}.body`, { date })}
        />
      )}
      {STAGES_WITH_FAILED_METHOD.includes(stage) && (
        <Button
          variant="tinted"
          icon="credit-card"
          label={t('plans.requestMethod')}
          onPress={() =>
            router.push({ pathname: '/charges/save-method', params: { clientId: plan.clientId } })
          }
        />
      )}
      <PlanDetails plan={plan} />
      <RelatedRecords record={plan} />
    </>
  );
}
