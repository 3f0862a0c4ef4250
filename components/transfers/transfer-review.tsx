import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewScreen } from '@/components/ui/review-screen';
import type { TransferDraft } from '@/hooks/transfers/use-transfer-form';
import { useToday } from '@/hooks/use-current-user';
import type { MoneyActionState } from '@/hooks/use-money-action';
import type { ReviewStep } from '@/hooks/use-review-step';
import { formatShortDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { formatArrival } from '@/lib/transfers';
import { formatAccountName } from '@/shared/account-names';
import { formatAmount } from '@/shared/amounts';
import { TransferSummary } from './transfer-summary';

function describeTiming({ scheduledFor, destination }: TransferDraft): string {
  if (scheduledFor) {
    return i18n.t('transfers.review.scheduledNote', { date: formatShortDate(scheduledFor) });
  }
  const isInbound = destination.kind === 'internal';
  return i18n.t(isInbound ? 'transfers.review.inboundNote' : 'transfers.review.outboundNote');
}

interface TransferReviewProps {
  draft: TransferDraft;
  review: ReviewStep;
  action: MoneyActionState;
  onConfirm(): void;
}

export function TransferReview({ draft, ...screen }: TransferReviewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { source, destination, amountCents, memo, scheduledFor, estimate } = draft;
  const timing = scheduledFor ? 'later' : 'now';
  return (
    <ReviewScreen
      {...screen}
      title={t('transfers.review.title')}
      label={t(`transfers.review.label.${timing}`)}
      amountCents={amountCents}
      note={describeTiming(draft)}
      confirmLabel={t(`transfers.review.action.${timing}`, { amount: formatAmount(amountCents) })}
    >
      <TransferSummary
        fromName={formatAccountName(source)}
        toName={formatAccountName(destination)}
        scheduledFor={scheduledFor ?? today}
        memo={memo}
        arrival={formatArrival(estimate)}
      />
    </ReviewScreen>
  );
}
