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

const COLLAPSED_LINE_COUNT = 6;

function Totals({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { discountCents, taxRatePercent, paidCents } = invoice;
  const { roundingCents } = calculateInvoiceTotals(invoice);
  const renderRow = (label: string, amountCents: number, isTotal = false): ReactElement => (
    <SummaryRow {...{ label, isTotal }} value={formatAmount(amountCents, invoice.currency)} />
  );
  return (
    <>
      {roundingCents !== 0 && renderRow(t('invoices.lines.rounding'), roundingCents)}
      <Divider />
      {(discountCents > 0 || taxRatePercent > 0) &&
        renderRow(t('invoices.lines.subtotal'), invoice.subtotalCents)}
      {discountCents > 0 && renderRow(t('invoices.lines.discount'), -discountCents)}
      {taxRatePercent > 0 &&
        renderRow(t('invoices.lines.tax', { rate: taxRatePercent }), invoice.taxCents)}
      {renderRow(t('invoices.lines.total'), invoice.totalCents, true)}
      {isInvoiceOpen(invoice) && paidCents > 0 && (
        <>
          {renderRow(t('invoices.lines.paid'), -paidCents)}
          {renderRow(t('invoices.lines.amountDue'), invoice.amountDueCents, true)}
        </>
      )}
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
      <Totals invoice={invoice} />
      {(poNumber ?? notes) ? <Divider /> : null}
      {poNumber ? <LabelledText label={t('invoices.lines.poNumber')} text={poNumber} /> : null}
      {notes ? <LabelledText label={t('invoices.lines.notes')} text={notes} /> : null}
    </Card>
  );
}
