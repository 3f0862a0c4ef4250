import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientOverview } from '@/components/clients/client-overview';
import { RemoveClientButton } from '@/components/clients/remove-client-button';
import { InvoiceRow } from '@/components/invoices/invoice-row';
import { ListGroup } from '@/components/ui/card';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { StackHeader } from '@/components/ui/header';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { useInvoiceList } from '@/hooks/invoices/use-invoice-list';
import { useToday } from '@/hooks/use-current-user';
import { getClientOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export default function ClientScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const clientQuery = useQuery(getClientOptions({ path: { id } }));
  const listQuery = useInvoiceList({ clientId: id });
  const client = clientQuery.data;

  const header = (
    <StackHeader title={t('clients.client')}>
      {client && !client.removedAt && <RemoveClientButton client={client} />}
    </StackHeader>
  );
  if (!client) {
    return <FallbackScreen header={header} query={clientQuery} />;
  }
  return (
    <ScreenFrame header={header}>
      <PagedList
        query={listQuery}
        onRefresh={() => Promise.all([clientQuery.refetch(), listQuery.refetch()])}
        header={
          <>
            <ClientOverview client={client} />
            <SectionHeader title={t('invoices.title')} />
          </>
        }
        renderRow={(invoice) => (
          <InvoiceRow invoice={invoice} today={today} showsStatus showsClient={false} />
        )}
        empty={
          <ListGroup>
            <ListRow
              title={t('clients.noInvoicesTitle')}
              subtitle={t('clients.noInvoicesBody')}
              leading={<IconDisc name="receipt-long" tone="muted" />}
            />
          </ListGroup>
        }
      />
    </ScreenFrame>
  );
}
