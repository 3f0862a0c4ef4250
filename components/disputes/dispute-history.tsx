import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RelatedRecords } from '@/components/charges/related-records';
import { Card, Divider } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { SummaryRow } from '@/components/ui/summary-row';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import type { Dispute } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { formatAmount } from '@/shared/amounts';

/** The network can decide before anyone responds, which leaves no response step. */
function listResponseSteps({
  response,
  respondedBy,
  respondedAt,
  respondBy,
  decidedAt,
}: Dispute): TimelineStep[] {
  if (response && respondedBy && respondedAt) {
    const title = i18n.t(`disputes.timeline.${response}.${respondedBy}`);
    return [{ title, detail: formatDateTime(respondedAt), status: 'done' }];
  }
  if (decidedAt) return [];
  const detail = i18n.t('disputes.due', { time: formatDateTime(respondBy) });
  return [{ title: i18n.t('disputes.timeline.respond'), detail, status: 'current' }];
}

function buildDecisionStep({ status, response, decidedAt }: Dispute): TimelineStep {
  if (!decidedAt) {
    return {
      title: i18n.t('disputes.timeline.decision'),
      status: response ? 'current' : 'upcoming',
    };
  }
  const detail = formatDateTime(decidedAt);
  return status === 'won'
    ? { title: i18n.t('disputes.timeline.won'), detail, status: 'done' }
    : { title: i18n.t('disputes.timeline.lost'), detail, status: 'failed' };
}

function BalanceEffect({
  dispute: { amountCents, feeCents, status },
}: {
  dispute: Dispute;
}): ReactElement {
  const { t } = useTranslation();
  const returnedCents = status === 'won' ? amountCents : 0;
  return (
    <Card>
      <SummaryRow label={t('disputes.money.amount')} value={formatAmount(-amountCents)} />
      <SummaryRow label={t('disputes.money.fee')} value={formatAmount(-feeCents)} />
      {returnedCents > 0 && (
        <SummaryRow
          label={t('disputes.money.returned')}
          value={`+${formatAmount(returnedCents)}`}
          valueColor="success"
        />
      )}
      <Divider />
      <SummaryRow
        isTotal
        label={t('disputes.money.total')}
        value={formatAmount(returnedCents - amountCents - feeCents)}
      />
    </Card>
  );
}

/** The timeline, the effect on the balance, and links to the payment and its invoice. */
export function DisputeHistory({ dispute }: { dispute: Dispute }): ReactElement {
  const { t } = useTranslation();
  const steps: TimelineStep[] = [
    {
      title: t('disputes.timeline.paid'),
      detail: formatDateTime(dispute.chargedAt),
      status: 'done',
    },
    {
      title: t('disputes.timeline.opened'),
      detail: formatDateTime(dispute.createdAt),
      status: 'done',
    },
    ...listResponseSteps(dispute),
    buildDecisionStep(dispute),
  ];
  return (
    <>
      <SectionHeader title={t('disputes.timeline.title')} />
      <Timeline steps={steps} />
      <SectionHeader title={t('disputes.money.title')} />
      <BalanceEffect dispute={dispute} />
      <RelatedRecords record={dispute} />
    </>
  );
}
