import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Icon, IconDisc } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { FormationSummary } from '@/lib/api/generated';
import { describeFormation, getStage, STAGE_TONES } from '@/lib/formations/progress';
import { FORMATION_STEPS } from '@/shared/formation';
import { DiscardButton } from './discard-button';

function CardHeading({ formation }: { formation: FormationSummary }): ReactElement {
  const { t } = useTranslation();
  const stage = getStage(formation);
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name="business-center" />
      <View className="flex-1">
        <Text variant="section" numberOfLines={2}>
          {formation.name || t('business.unnamed')}
        </Text>
        <Text variant="caption" color="muted">
          {describeFormation(formation)}
        </Text>
      </View>
      <Badge tone={STAGE_TONES[stage]} label={t(`business.stages.${stage}.label`)} />
    </View>
  );
}

function DraftCard({ formation }: { formation: FormationSummary }): ReactElement {
  const { t } = useTranslation();
  const number = FORMATION_STEPS.indexOf(formation.step) + 1;
  const stepLabel = t('business.wizard.step', { number, total: FORMATION_STEPS.length });
  return (
    <Card className="gap-3">
      <CardHeading formation={formation} />
      <View className="gap-1.5">
        <ProgressBar fraction={number / FORMATION_STEPS.length} label={stepLabel} />
        <Text variant="caption" color="muted">
          {stepLabel}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          label={t('business.tracker.resume')}
          className="min-h-11 flex-1"
          onPress={() => router.push(`/formations/${formation.id}/edit`)}
        />
        <DiscardButton formationId={formation.id} />
      </View>
    </Card>
  );
}

export function FormationCard({ formation }: { formation: FormationSummary }): ReactElement {
  const { t } = useTranslation();
  const stage = getStage(formation);
  if (stage === 'draft') return <DraftCard formation={formation} />;
  return (
    <Card className="gap-3" onPress={() => router.push(`/formations/${formation.id}`)}>
      <CardHeading formation={formation} />
      <Divider />
      <View className="flex-row items-center gap-2">
        <Text className="flex-1">{t(`business.stages.${stage}.next`)}</Text>
        <Icon name="chevron-right" color="muted" />
      </View>
    </Card>
  );
}
