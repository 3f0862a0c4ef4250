import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListSkeleton, Skeleton } from '@/components/ui/skeleton';

const QUICK_ACTION_COUNT = 4;

export function HomeSkeleton(): ReactElement {
  return (
    <View className="gap-4">
      <Skeleton className="h-[168px] rounded-[20px]" />
      <View className="flex-row justify-around pb-6">
        {Array.from({ length: QUICK_ACTION_COUNT }, (_, index) => (
          <Skeleton key={index} className="h-[52px] w-[52px] rounded-full" />
        ))}
      </View>
      <View className="flex-row gap-3">
        <Skeleton className="h-28 flex-1 rounded-2xl" />
        <Skeleton className="h-28 flex-1 rounded-2xl" />
      </View>
      <ListSkeleton rowCount={3} />
    </View>
  );
}
