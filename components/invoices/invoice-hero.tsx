import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { Badge } from '@/components/ui/badge';
import type { Invoice } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { findProtectionBadge, getStatusBadge } from '@/lib/invoices/badges';
import { findGuaranteeDate } from '@/lib/invoices/timeline';
import { formatAmount } from '@/shared/amounts';
import { isInvoiceOpen } from '@/shared/invoice-rules';

function buildCaption(invoice: Invoice): string | undefined {
  const { currency, paidCents, totalCents, totalUsdCents } = invoice;
  if (isInvoiceOpen(invoice) && paidCents > 0) {
    return i18n.t('invoices.detail.partPaid', {
      paid: formatAmount(paidCents, currency),
      total: formatAmount(totalCents, currency),
    });
  }
  // A paid invoice settled at the processor's rate, which its payment shows.
  if (currency === 'USD' || !isInvoiceOpen(invoice)) return undefined;
  return i18n.t('invoices.detail.approximateValue', { amount: formatAmount(totalUsdCents) });
}

/** The hero has room for more than a list row's one word. */
function findLongProtectionLabel(invoice: Invoice): string | undefined {
  const guaranteeDate = findGuaranteeDate(invoice);
  if (guaranteeDate)
    return i18n.t('invoices.badge.guaranteedBy', { date: formatShortDate(guaranteeDate) });
  return invoice.protection?.state === 'requested'
    ? i18n.t('invoices.badge.protectionInReview')
    : undefined;
}

export function InvoiceHero({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const protectionBadge = findProtectionBadge(invoice);
  const { status } = invoice;
  const headingKey = status === 'paid' || status === 'void' ? status : 'open';
  return (
    <AmountHero
      label={t(`invoices.detail.heading.${headingKey}`, { client: invoice.clientName })}
      amountCents={isInvoiceOpen(invoice) ? invoice.amountDueCents : invoice.totalCents}
      currency={invoice.currency}
      caption={buildCaption(invoice)}
    >
      <Badge {...getStatusBadge(invoice)} />
      {protectionBadge && (
        <Badge
          tone={protectionBadge.tone}
          label={findLongProtectionLabel(invoice) ?? protectionBadge.label}
        />
      )}
    </AmountHero>
  );
}
