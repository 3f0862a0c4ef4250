import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import { QuickActions, type QuickAction } from '@/components/ui/quick-actions';
import { useShareDownload } from '@/hooks/use-share-download';
import { httpClient } from '@/lib/api/client';
import { getErrorMessage } from '@/lib/api/errors';
import type { Invoice } from '@/lib/api/generated';
import { useDeviceServices } from '@/lib/device/services';
import { showToast } from '@/lib/stores/toast';
import { formatAmount } from '@/shared/amounts';
import { isInvoiceOpen } from '@/shared/invoice-rules';
import type { ConfirmedAction } from './action-sheet';

export type InvoiceSheetName = ConfirmedAction | 'duplicate';

interface InvoiceActionsProps {
  invoice: Invoice;
  onOpenSheet(name: InvoiceSheetName): void;
}

export function InvoiceQuickActions({ invoice, onOpenSheet }: InvoiceActionsProps): ReactElement {
  const { t } = useTranslation();
  const { documents, shareLink } = useDeviceServices();
  const preview = useMutation({
    meta: { isReadOnly: true },
    async mutationFn() {
      const { data: html } = await httpClient.get<string>(`/invoices/${invoice.id}/html`);
      await documents.previewHtml(html);
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const { number, paymentLink, status } = invoice;
  const amount = formatAmount(invoice.totalCents, invoice.currency);

  const actions: QuickAction[] = [];
  if (number && paymentLink && status !== 'void') {
    const message = t('invoices.detail.shareMessage', { number, amount });
    actions.push({
      icon: 'link',
      label: t('invoices.detail.shareLink'),
      onPress: () => void shareLink({ url: paymentLink, message }),
    });
  }
  actions.push({
    icon: 'picture-as-pdf',
    label: t('invoices.detail.pdf'),
    isDisabled: preview.isPending,
    onPress: () => preview.mutate(),
  });
  if (isInvoiceOpen(invoice)) {
    actions.push({
      icon: 'notifications-active',
      label: t('invoices.detail.remind'),
      isDisabled: invoice.isPaymentProcessing,
      onPress: () => onOpenSheet('remind'),
    });
  }
  actions.push({
    icon: 'content-copy',
    label: t('invoices.detail.duplicate'),
    onPress: () => onOpenSheet('duplicate'),
  });
  return <QuickActions actions={actions} />;
}

function isVoidable({ paidCents, isPaymentProcessing, protection }: Invoice): boolean {
  const isFunded = protection?.state === 'funded' || protection?.state === 'written_off';
  return paidCents === 0 && !isPaymentProcessing && !isFunded;
}

export function InvoiceMenu({ invoice, onOpenSheet }: InvoiceActionsProps): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useDeviceServices();
  const download = useShareDownload();
  const [isOpen, setIsOpen] = useState(false);
  const title = invoice.number ?? t('invoices.invoice');

  const items: MenuItem[] = [
    {
      icon: 'ios-share',
      label: t('invoices.detail.sharePdf'),
      isDisabled: download.isPending,
      onPress: () =>
        download.mutate({
          path: `/invoices/${invoice.id}/pdf`,
          fileName: `${title}.pdf`,
          mimeType: 'application/pdf',
        }),
    },
  ];
  const { paymentLink } = invoice;
  if (paymentLink && isInvoiceOpen(invoice)) {
    const isDisabled = !isVoidable(invoice);
    const voiding = {
      isDisabled,
      description: isDisabled ? t('invoices.detail.voidUnavailable') : undefined,
    };
    items.push(
      {
        icon: 'link',
        label: t('invoices.detail.copyLink'),
        onPress: () => void copyText(paymentLink).then(() => showToast(t('common.copied'))),
      },
      {
        icon: 'forward-to-inbox',
        label: t('invoices.detail.resend'),
        isDisabled: invoice.isPaymentProcessing,
        onPress: () => onOpenSheet('resend'),
      },
      {
        ...voiding,
        icon: 'edit-note',
        label: t('invoices.detail.reissue'),
        onPress: () => onOpenSheet('reissue'),
      },
      {
        ...voiding,
        icon: 'block',
        label: t('invoices.detail.void'),
        isDestructive: true,
        onPress: () => onOpenSheet('void'),
      },
    );
  }
  return (
    <>
      <IconButton icon="more-horiz" label={t('common.more')} onPress={() => setIsOpen(true)} />
      <MenuSheet {...{ isOpen, title, items }} onClose={() => setIsOpen(false)} />
    </>
  );
}
