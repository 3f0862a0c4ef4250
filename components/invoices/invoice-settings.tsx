import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/lib/api/errors';
import type { Invoice, InvoiceSeries } from '@/lib/api/generated';
import { setInvoiceRemindersMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatShortDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { cacheInvoice } from '@/lib/invoices/cache';
import { showToast } from '@/lib/stores/toast';
import { isInvoiceOpen } from '@/shared/invoice-rules';

function describeReminders({ remindersEnabled, nextReminderDate }: Invoice): string {
  if (!remindersEnabled) return i18n.t('invoices.detail.remindersOff');
  if (!nextReminderDate) return i18n.t('invoices.detail.remindersFinished');
  return i18n.t('invoices.detail.nextReminder', { date: formatShortDate(nextReminderDate) });
}

function RemindersRow({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const update = useMutation({
    ...setInvoiceRemindersMutation(),
    onSuccess: cacheInvoice,
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  return (
    <SwitchRow
      title={t('invoices.detail.reminders')}
      subtitle={describeReminders(invoice)}
      leading={<IconDisc name="notifications" />}
      value={(update.isPending ? update.variables.body : invoice).remindersEnabled}
      onValueChange={(remindersEnabled) =>
        update.mutate({ path: { id: invoice.id }, body: { remindersEnabled } })
      }
    />
  );
}

function SeriesRow({ series, onStop }: { series: InvoiceSeries; onStop(): void }): ReactElement {
  const { t } = useTranslation();
  if (!series.nextRunDate) {
    return (
      <ListRow
        title={t('invoices.detail.seriesStopped')}
        leading={<IconDisc name="repeat" tone="muted" />}
      />
    );
  }
  return (
    <ListRow
      title={t(`invoices.detail.repeats.${series.interval}`)}
      subtitle={t('invoices.detail.nextInvoice', { date: formatShortDate(series.nextRunDate) })}
      leading={<IconDisc name="repeat" />}
      onPress={onStop}
      trailing={
        <Text variant="row" color="primary">
          {t('invoices.detail.stop')}
        </Text>
      }
    />
  );
}

interface InvoiceSettingsProps {
  invoice: Invoice;
  onStopSeries(): void;
}

export function InvoiceSettings({ invoice, onStopSeries }: InvoiceSettingsProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        title={invoice.clientName}
        subtitle={invoice.clientEmail}
        leading={<Avatar name={invoice.clientName} />}
        onPress={() => router.push(`/clients/${invoice.clientId}`)}
      />
      {isInvoiceOpen(invoice) && <RemindersRow invoice={invoice} />}
      {invoice.series && <SeriesRow series={invoice.series} onStop={onStopSeries} />}
    </ListGroup>
  );
}
