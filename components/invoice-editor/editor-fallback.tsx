import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { StackHeader } from '@/components/ui/header';
import type { QueryState } from '@/components/ui/query-status';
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
    <FallbackScreen
      header={<StackHeader title={title} leading="close" />}
      query={query}
      skeleton={skeleton}
    />
  );
}
