import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-current-user';
import { getProblem } from '@/lib/api/errors';
import type { Invoice } from '@/lib/api/generated';
import { sendInvoiceMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatShortDate } from '@/lib/dates';
import { cacheInvoice } from '@/lib/invoice-editor/draft-storage';
import { removeLocalDraft } from '@/lib/stores/invoice-drafts';
import { showToast } from '@/lib/stores/toast';
import { formatAmount } from '@/shared/amounts';

interface SendSheetProps {
  /** The draft as the server has it, so that the owner confirms exactly what is sent. */
  invoice: Invoice;
  onClose(): void;
}

function AccountChoiceSheet({ onClose }: Pick<SendSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();

  function addAccount(choice: 'open' | 'link'): void {
    onClose();
    router.push({ pathname: '/accounts/new', params: { choice } });
  }

  const footer = (
    <>
      <Button label={t('editor.send.openAccount')} onPress={() => addAccount('open')} />
      <Button
        label={t('editor.send.linkAccount')}
        variant="secondary"
        onPress={() => addAccount('link')}
      />
    </>
  );
  return (
    <Sheet isOpen title={t('editor.send.accountTitle')} footer={footer} onClose={onClose}>
      <Text color="muted">{t('editor.send.accountBody')}</Text>
    </Sheet>
  );
}

/** Mounted only while open. */
export function SendSheet({ invoice, onClose }: SendSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { id, clientName: name, recurring, wantsProtection } = invoice;
  const sending = useMutation({
    ...sendInvoiceMutation(),
    onSuccess(sentInvoice) {
      removeLocalDraft(id);
      cacheInvoice(sentInvoice);
      showToast(t('editor.send.done', { name }));
    },
  });

  function openSentInvoice(): void {
    onClose();
    router.replace(wantsProtection ? `/invoices/${id}/protect` : `/invoices/${id}`);
  }

  if (getProblem(sending.error)?.code === 'account_required')
    return <AccountChoiceSheet onClose={onClose} />;
  return (
    <ConfirmSheet
      isOpen
      title={t('editor.send.title', { name })}
      body={t('editor.send.body', { email: invoice.clientEmail })}
      confirmLabel={t('editor.send.confirm')}
      cancelLabel={t('editor.send.cancel')}
      request={sending}
      onConfirm={() => sending.mutate({ path: { id } }, { onSuccess: openSentInvoice })}
      onClose={() => !sending.isPending && onClose()}
    >
      <Card>
        <SummaryRow label={t('editor.terms.dueDate')} value={formatShortDate(invoice.dueDate)} />
        {recurring !== 'none' && (
          <SummaryRow
            label={t('editor.terms.recurring')}
            value={t(`editor.terms.recurrences.${recurring}`)}
          />
        )}
        <Divider />
        <SummaryRow
          isTotal
          label={t('editor.send.amount')}
          value={formatAmount(invoice.totalCents, invoice.currency)}
        />
      </Card>
      {invoice.dueDate < today && <Notice tone="warning" body={t('editor.terms.pastDueDate')} />}
      {wantsProtection && <Notice icon="verified-user" body={t('editor.send.protectNext')} />}
    </ConfirmSheet>
  );
}
