import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountHero } from '@/components/ui/amount-hero';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Dispute } from '@/lib/api/generated';
import { formatUpdateTime } from '@/lib/dates';
import { getDisputeBadge, getDisputeStage, type DisputeStage } from '@/lib/disputes/dispute-stage';
import { formatAmount } from '@/shared/amounts';

const STAGE_ICONS: Record<DisputeStage, IconName> = {
  needs_response: 'schedule',
  expired: 'lock',
  accepted: 'info',
  in_review: 'hourglass-top',
  won: 'check-circle',
  lost: 'gavel',
};

function Suggestions({ suggestions }: { suggestions: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <Text variant="label" className="mt-1">
        {t('disputes.suggestionsTitle')}
      </Text>
      {suggestions.map((suggestion) => (
        <View key={suggestion} className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon name="check" size={18} color="primary" />
          </View>
          <Text className="flex-1">{suggestion}</Text>
        </View>
      ))}
    </>
  );
}

/** The amount, where the dispute stands, and the client's reason with what answers it. */
export function DisputeOverview({
  dispute,
  nowMs,
}: {
  dispute: Dispute;
  nowMs: number;
}): ReactElement {
  const { t } = useTranslation();
  const stage = getDisputeStage(dispute, nowMs);
  const badge = getDisputeBadge(dispute, nowMs);
  const values = {
    time: formatUpdateTime(dispute.respondBy),
    amount: formatAmount(dispute.amountCents),
  };
  return (
    <>
      <AmountHero
        label={t('disputes.disputedBy', { name: dispute.clientName })}
        amountCents={dispute.amountCents}
      >
        <Badge {...badge} />
      </AmountHero>
      <Notice
        tone={badge.tone}
        icon={STAGE_ICONS[stage]}
        title={t(`disputes.notices.${stage}.title`, values)}
        body={t(`disputes.notices.${stage}.body`, values)}
      />
      <Card>
        <View className="gap-0.5 pb-0.5">
          <Text role="heading" variant="section">
            {dispute.reasonTitle}
          </Text>
          <Text color="muted">{dispute.claim}</Text>
        </View>
        {stage === 'needs_response' && <Suggestions suggestions={dispute.suggestions} />}
      </Card>
    </>
  );
}
