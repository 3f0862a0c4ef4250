import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '@/components/ui/amount-hero';
import { AmountText } from '@/components/ui/amount-text';
import { Card, ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { SummaryRow } from '@/components/ui/summary-row';
import { isAwaitingAnswer } from '@/hooks/charges/use-charge';
import type { ChargeDetail as ChargeRecord } from '@/lib/api/generated';
import { formatDateTime } from '@/lib/dates';
import { ChargeAmounts } from './charge-amounts';
import { ChargeBadge } from './charge-badge';
import { RelatedRecords } from './related-records';

interface ChargeProps {
  charge: ChargeRecord;
}

function StatusNotice({ charge }: ChargeProps): ReactElement | null {
  const { t } = useTranslation();
  if (charge.status === 'pending') {
    return (
      <Notice
        icon="schedule"
        body={t(
          isAwaitingAnswer(charge) ? 'charges.detail.cardPending' : 'charges.detail.bankPending',
        )}
      />
    );
  }
  if (charge.status === 'disputed')
    return <Notice tone="warning" icon="gavel" body={t('charges.detail.disputed')} />;
  if (!charge.failureReason) return null;
  return (
    <Notice
      tone="error"
      title={t(charge.returnedAt ? 'charges.detail.returned' : 'charges.detail.failed')}
      body={charge.failureReason}
    />
  );
}

function Refunds({ charge }: ChargeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('charges.detail.refunds')} />
      <ListGroup>
        {charge.refunds.map(({ id, status, amountCents, failureReason, createdAt }) => (
          <ListRow
            key={id}
            leading={<IconDisc name="undo" tone={status === 'failed' ? 'error' : 'muted'} />}
            title={t(`charges.detail.refundStatus.${status}`)}
            subtitle={failureReason ?? formatDateTime(createdAt)}
            subtitleLineCount={4}
            trailing={
              <AmountText
                amountCents={-amountCents}
                currency={charge.currency}
                color={status === 'failed' ? 'muted' : 'foreground'}
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

export function ChargeDetail({ charge }: ChargeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AmountHero
        label={charge.clientName}
        amountCents={charge.amountCents}
        currency={charge.currency}
      >
        <ChargeBadge charge={charge} />
      </AmountHero>
      <StatusNotice charge={charge} />
      <ChargeAmounts charge={charge} />
      {charge.refunds.length > 0 && <Refunds charge={charge} />}
      <Card>
        {charge.description ? (
          <SummaryRow label={t('charges.detail.description')} value={charge.description} />
        ) : null}
        <SummaryRow label={t('charges.detail.date')} value={formatDateTime(charge.createdAt)} />
        <SummaryRow label={t('charges.detail.paidWith')} value={charge.methodLabel} />
        {charge.method !== 'bank' && (
          <SummaryRow
            label={t('charges.detail.type')}
            value={t(`charges.method.${charge.method}`)}
          />
        )}
      </Card>
      <RelatedRecords record={charge} />
    </>
  );
}
