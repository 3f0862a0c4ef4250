import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormError } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import type { DraftForm } from '@/hooks/invoice-editor/use-draft-form';
import type { DraftSubmission } from '@/hooks/invoice-editor/use-draft-submission';
import { useIsOffline } from '@/lib/stores/connection';
import { LiveTotal } from './totals';

interface EditorFooterProps {
  form: DraftForm;
  submission: DraftSubmission;
}

export function EditorFooter({ form, submission }: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { pendingAction } = submission;
  return (
    <>
      <View className="-mx-5 -mt-3 mb-1 h-px bg-border" />
      {isOffline ? null : <FormError control={form.control} />}
      <LiveTotal form={form} />
      {isOffline ? (
        <Notice
          tone="warning"
          icon="cloud-off"
          title={t('common.offline.title')}
          body={t('editor.offline')}
        />
      ) : (
        <View className="flex-row gap-3">
          <Button
            label={t('editor.preview')}
            variant="secondary"
            className="flex-1 px-3"
            isLoading={pendingAction === 'preview'}
            isDisabled={pendingAction === 'review'}
            onPress={submission.previewDraft}
          />
          <Button
            label={t('editor.send.action')}
            icon="send"
            className="flex-1 px-3"
            isLoading={pendingAction === 'review'}
            isDisabled={pendingAction === 'preview'}
            onPress={submission.reviewDraft}
          />
        </View>
      )}
    </>
  );
}
