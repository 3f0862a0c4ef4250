import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { InvoiceListItem } from '@/lib/api/generated';
import { countDaysBetween, formatShortDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { findRowBadge } from '@/lib/invoices/badges';
import { formatAmount, prorateCents } from '@/shared/amounts';
import { isInvoiceOpen } from '@/shared/invoice-rules';

interface InvoiceRowProps {
  invoice: InvoiceListItem;
  today: string;
  /** For a list that mixes statuses. */
  showsStatus?: boolean;
  /** False in one client's list, where the number is the title. */
  showsClient?: boolean;
}

function describeDate({ status, dueDate, paidAt }: InvoiceListItem, today: string): string {
  if (paidAt) return i18n.t('invoices.paidOn', { date: formatShortDate(paidAt) });
  const lateDayCount = countDaysBetween(dueDate, today);
  return status === 'overdue' && lateDayCount > 0
    ? i18n.t('invoices.daysLate', { count: lateDayCount })
    : i18n.t('invoices.due', { date: formatShortDate(dueDate) });
}

export function InvoiceRow({
  invoice,
  today,
  showsStatus = false,
  showsClient = true,
}: InvoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, number, status, currency, clientName, totalCents, totalUsdCents } = invoice;
  const amountCents = isInvoiceOpen(invoice) ? invoice.amountDueCents : totalCents;
  const badge = findRowBadge(invoice, showsStatus);
  const showsUsdValue = !badge && status !== 'paid' && currency !== 'USD' && totalCents > 0;
  return (
    <ListRow
      title={showsClient ? clientName : (number ?? t('invoices.invoice'))}
      subtitle={[showsClient && number, describeDate(invoice, today)].filter(Boolean).join(' · ')}
      leading={showsClient && <Avatar name={clientName} />}
      onPress={() => router.push(status === 'draft' ? `/invoices/${id}/edit` : `/invoices/${id}`)}
      trailing={
        <>
          <AmountText
            amountCents={amountCents}
            currency={currency}
            color={status === 'void' ? 'muted' : 'foreground'}
            className={status === 'void' ? 'line-through' : undefined}
          />
          {badge && <Badge {...badge} />}
          {showsUsdValue && (
            <Text variant="caption" color="muted">
              {t('invoices.approximate', {
                amount: formatAmount(prorateCents(totalUsdCents, amountCents, totalCents)),
              })}
            </Text>
          )}
        </>
      }
    />
  );
}
