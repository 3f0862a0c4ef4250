import type { ReactElement, ReactNode } from 'react';
import type { MoneyActionState } from '@/hooks/use-money-action';
import type { ReviewStep } from '@/hooks/use-review-step';
import { goBack } from '@/lib/navigation';
import type { Currency } from '@/shared/currencies';
import { AmountHero } from './amount-hero';
import { StackHeader } from './header';
import { MoneyButton } from './money-button';
import { Notice } from './notice';
import { Screen } from './screen';

interface ReviewScreenProps {
  review: ReviewStep;
  title: string;
  /** Above the amount. */
  label: string;
  amountCents: number;
  currency?: Currency;
  note?: string;
  confirmLabel: string;
  action: MoneyActionState;
  onConfirm(): void;
  /** A `Card` of `SummaryRow`s. */
  children: ReactNode;
}

/** The step between a money form and its receipt. */
export function ReviewScreen({
  review: { canEdit, closeReview },
  title,
  label,
  amountCents,
  currency,
  note,
  confirmLabel,
  action,
  onConfirm,
  children,
}: ReviewScreenProps): ReactElement {
  const header = (
    <StackHeader
      title={title}
      leading={canEdit ? 'back' : 'close'}
      onLeadingPress={canEdit ? closeReview : goBack}
    />
  );
  return (
    <Screen
      header={header}
      footer={<MoneyButton label={confirmLabel} action={action} onPress={onConfirm} />}
    >
      <AmountHero label={label} amountCents={amountCents} currency={currency} />
      {children}
      {note ? <Notice body={note} /> : null}
    </Screen>
  );
}
