import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { Card } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { Screen } from '@/components/ui/screen';
import { SummaryRow } from '@/components/ui/summary-row';
import { Text } from '@/components/ui/text';
import type { MoneyActionState } from '@/hooks/use-money-action';

interface ReviewScreenProps {
  label: string;
  amountCents: number;
  note?: string;
  confirmLabel: string;
  action: MoneyActionState;
  onConfirm(): void;
  /** `SummaryRow`s. */
  children: ReactNode;
}

/** The last look at a movement of money that has no fee. */
export function ReviewScreen({
  label,
  amountCents,
  note,
  confirmLabel,
  action,
  onConfirm,
  children,
}: ReviewScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StackHeader title={t('bills.review.title')} />}
      footer={<MoneyButton label={confirmLabel} action={action} onPress={onConfirm} />}
    >
      <AmountHero label={label} amountCents={amountCents} />
      <Card>
        {children}
        <SummaryRow label={t('bills.review.fee')} value={t('bills.review.free')} />
      </Card>
      {note ? (
        <Text variant="caption" color="muted" className="text-center">
          {note}
        </Text>
      ) : null}
    </Screen>
  );
}
