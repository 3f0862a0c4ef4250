import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { openRecord } from '@/lib/navigation';

interface RelatedRecordsProps {
  /** A charge, a dispute or a plan. Each id that it holds becomes a row. */
  record: {
    clientName: string;
    clientId?: string;
    chargeId?: string;
    disputeId?: string | null;
    invoiceId?: string | null;
    invoiceNumber?: string | null;
    planId?: string | null;
  };
}

export function RelatedRecords({ record }: RelatedRecordsProps): ReactElement {
  const { t } = useTranslation();
  const { clientName, clientId, chargeId, disputeId, invoiceId, invoiceNumber, planId } = record;
  return (
    <ListGroup>
      {disputeId ? (
        <ListRow
          leading={<IconDisc name="gavel" tone="warning" />}
          title={t('charges.related.dispute')}
          subtitle={t('charges.related.disputeHint')}
          onPress={() => openRecord({ type: 'dispute', id: disputeId })}
        />
      ) : null}
      {chargeId ? (
        <ListRow
          leading={<IconDisc name="credit-card" />}
          title={t('charges.related.charge')}
          onPress={() => openRecord({ type: 'charge', id: chargeId })}
        />
      ) : null}
      {invoiceId && invoiceNumber ? (
        <ListRow
          leading={<IconDisc name="receipt-long" />}
          title={t('charges.related.invoice', { number: invoiceNumber })}
          onPress={() => openRecord({ type: 'invoice', id: invoiceId })}
        />
      ) : null}
      {planId ? (
        <ListRow
          leading={<IconDisc name="autorenew" />}
          title={t('plans.title')}
          onPress={() => openRecord({ type: 'plan', id: planId })}
        />
      ) : null}
      {clientId ? (
        <ListRow
          leading={<Avatar name={clientName} />}
          title={clientName}
          onPress={() => router.push(`/clients/${clientId}`)}
        />
      ) : null}
    </ListGroup>
  );
}
