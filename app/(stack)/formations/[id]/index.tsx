import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusinessNameOffer } from '@/components/formations/business-name-offer';
import { DiscardButton } from '@/components/formations/discard-button';
import { EinCard, EinRequestButton } from '@/components/formations/ein';
import { FilingDetails } from '@/components/formations/filing-details';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Timeline } from '@/components/ui/timeline';
import { useFormation } from '@/hooks/formations/use-formation';
import type { Formation } from '@/lib/api/generated';
import { buildTimeline, describeFormation, getStage, STAGE_TONES } from '@/lib/formations/progress';
import { goBack } from '@/lib/navigation';

function FilingTracker({ formation }: { formation: Formation }): ReactElement {
  const { t } = useTranslation();
  const { name, rejectionReason, ein, einFailureReason, fileNumber } = formation;
  const stage = getStage(formation);
  return (
    <>
      <View className="items-center gap-1 pb-1">
        <Text variant="caption" color="muted">
          {describeFormation(formation)}
        </Text>
        <Text role="heading" variant="title" className="text-center">
          {name || t('business.unnamed')}
        </Text>
        <Badge
          className="mt-1"
          tone={STAGE_TONES[stage]}
          label={t(`business.stages.${stage}.label`)}
        />
      </View>
      {rejectionReason ? (
        <Notice tone="error" title={t('business.tracker.rejectedTitle')} body={rejectionReason} />
      ) : null}
      {einFailureReason ? (
        <Notice tone="error" title={t('business.ein.refusedTitle')} body={einFailureReason} />
      ) : null}
      {ein ? <EinCard ein={ein} /> : null}
      {formation.status === 'filed' && <BusinessNameOffer name={name} />}
      {stage !== 'draft' && <Timeline steps={buildTimeline(formation)} />}
      <SectionHeader title={t('business.tracker.details')} />
      <FilingDetails filing={formation} fileNumber={fileNumber} />
    </>
  );
}

export default function FormationScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFormation(id);
  const stage = query.data && getStage(query.data);
  const isEditable = stage === 'draft' || stage === 'rejected';

  function renderFooter(): ReactElement | null {
    if (stage === 'filed') return <EinRequestButton formationId={id} />;
    return isEditable ? (
      <Button
        label={t(stage === 'draft' ? 'business.tracker.resume' : 'business.tracker.correct')}
        onPress={() => router.push(`/formations/${id}/edit`)}
      />
    ) : null;
  }

  const header = (
    <StackHeader title={t('business.tracker.title')}>
      {isEditable && <DiscardButton formationId={id} onDiscarded={goBack} />}
    </StackHeader>
  );
  return (
    <QueryScreen query={query} header={header} footer={renderFooter}>
      {(formation) => <FilingTracker formation={formation} />}
    </QueryScreen>
  );
}
