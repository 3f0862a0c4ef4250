import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconDisc, type IconName } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { CreditMilestone, CreditProfile, FutureService } from '@/lib/api/generated';
import { formatOnTimeRate } from './credit-summary';

const SERVICE_ICONS: Record<FutureService, IconName> = {
  credit_line: 'account-balance',
  client_pay_later: 'schedule',
};

interface RequirementProps {
  service: string;
  measure: string;
  value: string;
  fraction: number;
}

function Requirement({ service, measure, value, fraction }: RequirementProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="muted">
          {measure}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
      <ProgressBar
        label={t('protection.credit.progressLabel', { service, measure })}
        fraction={fraction}
        tone={fraction >= 1 ? 'success' : 'primary'}
      />
    </View>
  );
}

interface MilestoneCardProps {
  milestone: CreditMilestone;
  profile: CreditProfile;
}

export function MilestoneCard({ milestone, profile }: MilestoneCardProps): ReactElement {
  const { t } = useTranslation();
  const { service, requiredProtectedCount, requiredOnTimeRate } = milestone;
  const isReached = profile.eligibleFlags.includes(service);
  const title = t(`protection.credit.services.${service}.title`);
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <IconDisc name={SERVICE_ICONS[service]} tone={isReached ? 'success' : 'primary'} />
        <View className="flex-1 items-start">
          <Text variant="row">{title}</Text>
          <Text variant="caption" color="muted">
            {t(`protection.credit.services.${service}.body`)}
          </Text>
          {isReached && (
            <Badge label={t('protection.credit.reached')} tone="success" className="mt-1" />
          )}
        </View>
      </View>
      <Requirement
        service={title}
        measure={t('protection.credit.protectedCount')}
        value={t('protection.credit.countProgress', {
          current: Math.min(profile.protectedCount, requiredProtectedCount),
          required: requiredProtectedCount,
        })}
        fraction={profile.protectedCount / requiredProtectedCount}
      />
      <Requirement
        service={title}
        measure={t('protection.credit.onTimeRate')}
        value={t(`protection.credit.${profile.paidCount > 0 ? 'rateProgress' : 'rateGoal'}`, {
          current: formatOnTimeRate(profile),
          required: `${Math.round(requiredOnTimeRate * 100)}%`,
        })}
        fraction={profile.onTimeRate / requiredOnTimeRate}
      />
    </Card>
  );
}
