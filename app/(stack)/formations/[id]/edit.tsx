import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormationWizard } from '@/components/formations/formation-wizard';
import { StackHeader } from '@/components/ui/header';
import { QueryFallback } from '@/components/ui/query-status';
import { Screen } from '@/components/ui/screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useFormation } from '@/hooks/formations/use-formation';

export default function EditFormationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFormation(id);
  if (query.data) return <FormationWizard formation={query.data} />;
  return (
    <Screen header={<StackHeader leading="close" />}>
      <QueryFallback query={query} skeleton={<ListSkeleton />} />
    </Screen>
  );
}
