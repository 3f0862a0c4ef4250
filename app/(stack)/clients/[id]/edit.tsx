import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientEditor } from '@/components/clients/client-editor';
import { StackHeader } from '@/components/ui/header';
import { QueryFallback } from '@/components/ui/query-status';
import { Screen } from '@/components/ui/screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { getClientOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export default function EditClientScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getClientOptions({ path: { id } }));
  if (query.data) return <ClientEditor client={query.data} />;
  return (
    <Screen header={<StackHeader title={t('invoices.clients.edit')} leading="close" />}>
      <QueryFallback query={query} skeleton={<ListSkeleton />} />
    </Screen>
  );
}
