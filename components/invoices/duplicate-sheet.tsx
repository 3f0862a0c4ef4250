import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-current-user';
import type { Invoice } from '@/lib/api/generated';
import { duplicateInvoice, sendInvoice } from '@/lib/api/generated/sdk.gen';
import { addDays, countDaysBetween, formatLongDate } from '@/lib/dates';
import { cacheInvoice } from '@/lib/invoices/cache';
import { showToast } from '@/lib/stores/toast';
import { formatAmount } from '@/shared/amounts';

interface DuplicateSheetProps {
  invoice: Invoice;
  onClose(): void;
}

/** Mount it only while it is open: each opening makes one copy, however often it is retried. */
export function DuplicateSheet({ invoice, onClose }: DuplicateSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [draftId] = useState(randomUUID);
  const termDayCount = Math.max(countDaysBetween(invoice.issueDate ?? today, invoice.dueDate), 0);

  const duplication = useMutation({
    async mutationFn(nextStep: 'send' | 'edit'): Promise<Invoice> {
      const { data: draft } = await duplicateInvoice({
        path: { id: invoice.id },
        body: { draftId },
        throwOnError: true,
      });
      if (nextStep === 'edit') return draft;
      return (await sendInvoice({ path: { id: draft.id }, throwOnError: true })).data;
    },
    onSuccess(copy) {
      cacheInvoice(copy);
      onClose();
      if (!copy.number) return router.push(`/invoices/${copy.id}/edit`);
      showToast(t('invoices.duplicate.done', { number: copy.number, client: copy.clientName }));
      router.replace(`/invoices/${copy.id}`);
    },
  });
  const pendingStep = duplication.isPending ? duplication.variables : null;

  const footer = (
    <>
      <ErrorNotice error={duplication.error} />
      <Button
        label={t('invoices.duplicate.send', {
          amount: formatAmount(invoice.totalCents, invoice.currency),
        })}
        isLoading={pendingStep === 'send'}
        isDisabled={pendingStep === 'edit'}
        onPress={() => duplication.mutate('send')}
      />
      <Button
        variant="plain"
        label={t('invoices.duplicate.edit')}
        isLoading={pendingStep === 'edit'}
        isDisabled={pendingStep === 'send'}
        onPress={() => duplication.mutate('edit')}
      />
    </>
  );
  return (
    <Sheet isOpen title={t('invoices.duplicate.title')} onClose={onClose} footer={footer}>
      <Text color="muted">{t('invoices.duplicate.body')}</Text>
      <Card>
        <SummaryRow label={t('invoices.duplicate.client')} value={invoice.clientName} />
        <SummaryRow
          label={t('invoices.duplicate.due')}
          value={formatLongDate(addDays(today, termDayCount))}
        />
        {invoice.poNumber ? (
          <SummaryRow label={t('invoices.lines.poNumber')} value={invoice.poNumber} />
        ) : null}
      </Card>
    </Sheet>
  );
}
