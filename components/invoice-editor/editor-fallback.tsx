import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StackHeader } from '@/components/ui/header';
import { QueryFallback, type QueryState } from '@/components/ui/query-status';
import { Screen } from '@/components/ui/screen';
import { ListSkeleton, Skeleton } from '@/components/ui/skeleton';

/** Shown until the editor's first values have loaded. */
export function EditorFallback({
  title,
  query,
}: {
  title: string;
  query: QueryState;
}): ReactElement {
  const skeleton = (
    <View className="gap-4">
      <ListSkeleton rowCount={1} />
      <Skeleton className="h-5 w-20" />
      <Skeleton className="h-48 rounded-2xl" />
    </View>
  );
  return (
    <Screen header={<StackHeader title={title} leading="close" />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
