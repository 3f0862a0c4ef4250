import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useNow } from '@/hooks/disputes/use-now';
import type { DisputeSummary } from '@/lib/api/generated';
import { listDisputesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDateTime } from '@/lib/dates';
import { getDisputeBadge, getDisputeStage } from '@/lib/disputes/dispute-stage';
import { openRecord } from '@/lib/navigation';

function DisputeRow({ dispute }: { dispute: DisputeSummary }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const badge = getDisputeBadge(dispute, nowMs);
  const deadline = t('disputes.due', { time: formatDateTime(dispute.respondBy) });
  return (
    <ListRow
      title={dispute.clientName}
      subtitle={
        getDisputeStage(dispute, nowMs) === 'needs_response' ? deadline : dispute.reasonTitle
      }
      subtitleLineCount={3}
      leading={<IconDisc name="gavel" tone={badge.tone} />}
      trailing={
        <>
          <AmountText amountCents={dispute.amountCents} />
          <Badge {...badge} />
        </>
      }
      onPress={() => openRecord({ type: 'dispute', id: dispute.id })}
    />
  );
}

/** The undecided disputes, most urgent first. Renders nothing when there are none. */
export function OpenDisputes(): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useQuery(listDisputesOptions({ query: { state: 'undecided' } }));
  if (!data?.items.length) return null;
  return (
    <>
      <SectionHeader title={t('disputes.listTitle')} />
      <ListGroup>
        {data.items.map((dispute) => (
          <DisputeRow key={dispute.id} dispute={dispute} />
        ))}
      </ListGroup>
    </>
  );
}
