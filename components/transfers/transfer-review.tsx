import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { StackHeader } from '@/components/ui/header';
import { MoneyButton } from '@/components/ui/money-button';
import { Notice } from '@/components/ui/notice';
import { Receipt } from '@/components/ui/receipt';
import { Screen } from '@/components/ui/screen';
import type { TransferDraft } from '@/hooks/transfers/use-transfer-form';
import { useBackStep } from '@/hooks/use-back-step';
import { useToday } from '@/hooks/use-current-user';
import { useMoneyAction } from '@/hooks/use-money-action';
import type { Transfer } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/dates';
import { goBack } from '@/lib/navigation';
import { formatArrival } from '@/lib/transfers';
import { formatAccountName } from '@/shared/account-names';
import { formatAmount } from '@/shared/amounts';
import { TransferSummary } from './transfer-summary';

function TransferReceipt({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  return (
    <Receipt
      title={t(
        transfer.status === 'scheduled'
          ? 'transfers.receipt.scheduled'
          : 'transfers.receipt.processing',
      )}
      amountCents={transfer.amountCents}
      body={t('transfers.arrivesOn', { range: formatArrival(transfer) })}
      secondaryAction={{
        label: t('transfers.receipt.view'),
        onPress: () => router.replace(`/transfers/${transfer.id}`),
      }}
    >
      <TransferSummary {...transfer} />
    </Receipt>
  );
}

interface TransferReviewProps {
  draft: TransferDraft;
  amountCents: number;
  onEdit(): void;
}

/** The review step, and the receipt once the server accepts the transfer. */
export function TransferReview({ draft, amountCents, onEdit }: TransferReviewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const action = useMoneyAction('createTransfer');
  // Once the request is sent, going back leaves the flow: an edited copy would be a second transfer.
  const canEdit = !action.isPending && !action.result;
  useBackStep(canEdit, onEdit);
  if (action.result) return <TransferReceipt transfer={action.result} />;

  const { source, destination, memo, scheduledFor, estimate } = draft;
  const amount = formatAmount(amountCents);
  const timing = scheduledFor ? 'later' : 'now';
  const immediateNote = t(
    destination.kind === 'internal'
      ? 'transfers.review.inboundNote'
      : 'transfers.review.outboundNote',
  );

  function submitTransfer(): void {
    const body = {
      fromAccountId: source.id,
      toAccountId: destination.id,
      amountCents,
      memo,
      scheduledFor,
    };
    action.submit({ variables: { body }, summary: t('transfers.review.summary', { amount }) });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('transfers.review.title')}
          leading={canEdit ? 'back' : 'close'}
          onLeadingPress={canEdit ? onEdit : goBack}
        />
      }
      footer={
        <MoneyButton
          label={t(`transfers.review.action.${timing}`, { amount })}
          action={action}
          onPress={submitTransfer}
        />
      }
    >
      <AmountHero label={t(`transfers.review.label.${timing}`)} amountCents={amountCents} />
      <TransferSummary
        fromName={formatAccountName(source)}
        toName={formatAccountName(destination)}
        scheduledFor={scheduledFor ?? today}
        memo={memo}
        arrival={formatArrival(estimate)}
      />
      <Notice
        body={
          scheduledFor
            ? t('transfers.review.scheduledNote', { date: formatShortDate(scheduledFor) })
            : immediateNote
        }
      />
    </Screen>
  );
}
