import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormationWizard } from '@/components/formations/formation-wizard';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { StackHeader } from '@/components/ui/header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useFormation } from '@/hooks/formations/use-formation';

export default function EditFormationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFormation(id);
  if (query.data) return <FormationWizard formation={query.data} />;
  return (
    <FallbackScreen
      header={<StackHeader leading="close" />}
      query={query}
      skeleton={<ListSkeleton />}
    />
  );
}
