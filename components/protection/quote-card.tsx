import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/card';
import { OptionCard } from '@/components/ui/choices';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import type { ProtectionOffer, ProtectionQuote } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/dates';
import { formatAmount } from '@/shared/amounts';
import { FeeRow } from './fee-row';

interface QuoteCardProps {
  quote: ProtectionQuote;
  invoice: ProtectionOffer['invoice'];
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function QuoteCard({ quote, invoice, ...choice }: QuoteCardProps): ReactElement {
  const { t } = useTranslation();
  const { guaranteeDate } = quote;
  const amountLabel =
    invoice.currency === 'USD'
      ? t('protection.rows.amountDue')
      : t('protection.rows.amountDueInUsd', {
          amount: formatAmount(invoice.amountDueCents, invoice.currency),
        });
  return (
    <OptionCard
      {...choice}
      icon={guaranteeDate ? 'verified-user' : 'bolt'}
      title={t(`protection.options.${quote.option}`)}
      subtitle={
        guaranteeDate
          ? t('protection.offer.guaranteeSubtitle', { date: formatShortDate(guaranteeDate) })
          : t('protection.offer.immediateSubtitle')
      }
    >
      {guaranteeDate ? null : (
        <SummaryRow label={amountLabel} value={formatAmount(quote.coveredCents)} />
      )}
      <FeeRow terms={quote} />
      <Divider />
      <SummaryRow
        label={t('protection.rows.youReceive')}
        value={formatAmount(quote.netCents)}
        isTotal
      />
      {guaranteeDate ? (
        <Text variant="caption" color="muted">
          {t('protection.offer.processingFee')}
        </Text>
      ) : null}
    </OptionCard>
  );
}
