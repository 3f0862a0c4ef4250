import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientEditor } from '@/components/clients/client-editor';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { StackHeader } from '@/components/ui/header';
import { getClientOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export default function EditClientScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getClientOptions({ path: { id } }));
  if (query.data) return <ClientEditor client={query.data} />;
  return (
    <FallbackScreen
      header={<StackHeader title={t('clients.edit')} leading="close" />}
      query={query}
    />
  );
}
