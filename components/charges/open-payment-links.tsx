import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { ListGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { listPaymentRequestsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDay } from '@/lib/dates';

/** The payment links that clients have yet to use. Renders nothing when there are none. */
export function OpenPaymentLinks(): ReactElement | null {
  const { t } = useTranslation();
  const requests =
    useQuery({ ...listPaymentRequestsOptions(), meta: { isTransient: true } }).data?.items ?? [];
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('charges.tab.openLinks')} />
      <ListGroup>
        {requests.map(({ id, clientName, amountCents, interval, createdAt }) => (
          <ListRow
            key={id}
            leading={<IconDisc name="link" />}
            title={clientName}
            subtitle={[
              t(amountCents ? `charges.interval.${interval ?? 'once'}` : 'charges.link.saveOnly'),
              formatDay(createdAt),
            ].join(' · ')}
            trailing={amountCents ? <AmountText amountCents={amountCents} /> : undefined}
            onPress={() => router.push(`/charges/links/${id}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
