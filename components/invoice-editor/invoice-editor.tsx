import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useDraftForm } from '@/hooks/invoice-editor/use-draft-form';
import { useDraftSubmission } from '@/hooks/invoice-editor/use-draft-submission';
import { useLineList } from '@/hooks/invoice-editor/use-line-list';
import { saveDraftEdits } from '@/lib/invoice-editor/draft-storage';
import type { DraftValues } from '@/lib/invoice-editor/draft-values';
import { removeLocalDraft } from '@/lib/stores/invoice-drafts';
import { ClientCard } from './client-card';
import { DeleteDraftButton } from './delete-draft-button';
import { EditorFooter } from './editor-footer';
import { ExtraFields } from './extra-fields';
import { LineList } from './line-list';
import { SendSheet } from './send-sheet';
import { TermsFields } from './terms-fields';
import { TotalsCard } from './totals';

interface InvoiceEditorProps {
  id: string;
  title: string;
  /** Read once, when the editor opens. */
  initialValues: DraftValues;
}

export function InvoiceEditor({ id, title, initialValues }: InvoiceEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useDraftForm(id, initialValues);
  const lines = useLineList(form);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const submission = useDraftSubmission({
    id,
    form,
    revealField: (name) => (name === 'client' ? changePickerOpen(true) : lines.focusField(name)),
  });

  function changePickerOpen(isOpen: boolean): void {
    Keyboard.dismiss();
    setIsPickerOpen(isOpen);
  }

  function keepAsNewDraft(): void {
    const newId = randomUUID();
    submission.dismissOutcome();
    saveDraftEdits(newId, form.getValues());
    removeLocalDraft(id);
    router.replace(`/invoices/${newId}/edit`);
  }

  const header = (
    <StackHeader title={title} leading="close">
      <DeleteDraftButton id={id} />
    </StackHeader>
  );
  return (
    <Screen header={header} footer={<EditorFooter form={form} submission={submission} />}>
      {/* An edit during the upload would be missing from the preview and the sent invoice. */}
      <View
        collapsable={false}
        className="gap-4"
        style={{ pointerEvents: submission.pendingAction ? 'none' : 'auto' }}
      >
        <ClientCard
          control={form.control}
          isPickerOpen={isPickerOpen}
          onPickerOpenChange={changePickerOpen}
        />
        <LineList form={form} lines={lines} />
        <ExtraFields form={form} focusField={lines.focusField} />
        <TotalsCard form={form} />
        <TermsFields form={form} />
      </View>
      {submission.invoiceToSend && (
        <SendSheet invoice={submission.invoiceToSend} onClose={submission.dismissOutcome} />
      )}
      <ConfirmSheet
        isOpen={submission.isDeletedElsewhere}
        title={t('editor.deletedElsewhere.title')}
        body={t('editor.deletedElsewhere.body')}
        confirmLabel={t('editor.deletedElsewhere.confirm')}
        onConfirm={keepAsNewDraft}
        onClose={submission.dismissOutcome}
      />
    </Screen>
  );
}
