import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountText } from '@/components/ui/amount-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import type { Client } from '@/lib/api/generated';

/** Renders nothing for a client with no unpaid invoice. */
export function UnpaidBadge({ client }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  const { overdueInvoiceCount, openInvoiceCount } = client;
  if (overdueInvoiceCount > 0) {
    const label = t('clients.overdueCount', { count: overdueInvoiceCount });
    return <Badge tone="error" label={label} />;
  }
  if (openInvoiceCount === 0) return null;
  return <Badge label={t('clients.unpaidCount', { count: openInvoiceCount })} />;
}

export function ClientBalanceRow({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { id, name, email, averageDaysToPay } = client;
  const balance = (
    <>
      <AmountText amountCents={client.owedUsdCents} />
      <UnpaidBadge client={client} />
    </>
  );
  return (
    <ListRow
      title={name}
      subtitle={
        averageDaysToPay === null ? email : t('clients.paysIn', { count: averageDaysToPay })
      }
      subtitleLineCount={averageDaysToPay === null ? 1 : 2}
      leading={<Avatar name={name} />}
      trailing={client.openInvoiceCount > 0 ? balance : undefined}
      onPress={() => router.push(`/clients/${id}`)}
    />
  );
}
