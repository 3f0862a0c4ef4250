import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisputeHistory } from '@/components/disputes/dispute-history';
import { DisputeOverview } from '@/components/disputes/dispute-overview';
import { EvidenceSection } from '@/components/disputes/evidence-section';
import { AcceptSheet, SubmitSheet } from '@/components/disputes/response-sheets';
import { SavedStatement, StatementField } from '@/components/disputes/statement-section';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { QueryScreen } from '@/components/ui/query-screen';
import { useDispute } from '@/hooks/disputes/use-dispute';
import { useEvidenceUploads } from '@/hooks/disputes/use-evidence-uploads';
import { useNow } from '@/hooks/disputes/use-now';
import { useStatementDraft } from '@/hooks/disputes/use-statement-draft';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { getDisputeStage } from '@/lib/disputes/dispute-stage';
import { useIsOffline } from '@/lib/stores/connection';

export default function DisputeScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDispute(id);
  const nowMs = useNow();
  const isOffline = useIsOffline();
  const uploads = useEvidenceUploads(id);
  const draft = useStatementDraft(id, query.data?.statement ?? '');
  const needsResponse =
    query.data !== undefined && getDisputeStage(query.data, nowMs) === 'needs_response';
  const discardGuard = useDiscardGuard(needsResponse && draft.hasChanges);
  const [openSheet, setOpenSheet] = useState<'submit' | 'accept' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const submitButton = needsResponse && (
    <Button
      label={t(uploads.isUploading ? 'disputes.submit.uploading' : 'disputes.submit.label')}
      isLoading={uploads.isUploading}
      isDisabled={isOffline || draft.isTooLong}
      onPress={() => setOpenSheet('submit')}
    />
  );

  return (
    <QueryScreen
      query={query}
      header={<StackHeader title={t('disputes.title')} />}
      footer={() => submitButton}
    >
      {(dispute) => (
        <>
          <DisputeOverview dispute={dispute} nowMs={nowMs} />
          <EvidenceSection
            dispute={dispute}
            stage={getDisputeStage(dispute, nowMs)}
            uploads={uploads}
          />
          {needsResponse ? (
            <StatementField draft={draft} />
          ) : (
            <SavedStatement text={dispute.statement} />
          )}
          <DisputeHistory dispute={dispute} />
          {needsResponse && (
            <>
              <Button
                variant="secondary"
                label={t('disputes.accept.label')}
                isDisabled={isOffline}
                onPress={() => setOpenSheet('accept')}
              />
              {openSheet === 'submit' && (
                <SubmitSheet
                  dispute={dispute}
                  failedUploadCount={uploads.items.length}
                  draft={draft}
                  onClose={closeSheet}
                />
              )}
              {openSheet === 'accept' && <AcceptSheet dispute={dispute} onClose={closeSheet} />}
            </>
          )}
          {discardGuard.sheet}
        </>
      )}
    </QueryScreen>
  );
}
