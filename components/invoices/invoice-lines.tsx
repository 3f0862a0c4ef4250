import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '@/components/ui/amount-text';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import type { Invoice } from '@/lib/api/generated';
import { formatAmount } from '@/shared/amounts';
import { formatLinePrice, isInvoiceOpen } from '@/shared/invoice-rules';
import { calculateInvoiceTotals, calculateLineCents } from '@/shared/invoice-totals';
import { TotalRows } from './total-rows';

const COLLAPSED_LINE_COUNT = 6;

function PartPaymentRows({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { paidCents, amountDueCents, currency } = invoice;
  return (
    <>
      <SummaryRow label={t('invoices.lines.paid')} value={formatAmount(-paidCents, currency)} />
      <SummaryRow
        isTotal
        label={t('invoices.lines.amountDue')}
        value={formatAmount(amountDueCents, currency)}
      />
    </>
  );
}

function LabelledText({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { items, currency, poNumber, notes } = invoice;
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Card>
      {shownItems.map((item, index) => (
        <View key={index} className="flex-row items-start gap-4">
          <View className="flex-1">
            <Text>{item.desc}</Text>
            <Text variant="caption" color="muted">
              {formatLinePrice(item, currency)}
            </Text>
          </View>
          <AmountText amountCents={calculateLineCents(item)} currency={currency} />
        </View>
      ))}
      {shownItems.length < items.length && (
        <Button
          variant="plain"
          label={t('invoices.lines.showAll', { count: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {invoice.totalCents !== invoice.subtotalCents && <Divider />}
      <TotalRows
        totals={calculateInvoiceTotals(invoice)}
        taxRatePercent={invoice.taxRatePercent}
        currency={currency}
      />
      {isInvoiceOpen(invoice) && invoice.paidCents > 0 && <PartPaymentRows invoice={invoice} />}
      {(poNumber ?? notes) ? <Divider /> : null}
      {poNumber ? <LabelledText label={t('invoices.lines.poNumber')} text={poNumber} /> : null}
      {notes ? <LabelledText label={t('invoices.lines.notes')} text={notes} /> : null}
    </Card>
  );
}
