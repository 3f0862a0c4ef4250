import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClasses } from '@/lib/class-names';
import { ListGroup } from './card';

/** One placeholder shape. Size it with `className`. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={mergeClasses('rounded-lg bg-muted-tint', className)} />;
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
            <Skeleton className="h-3.5 w-16" />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

/** The shape of a record's screen: a centred amount above a card. */
export function DetailSkeleton(): ReactElement {
  return (
    <View className="gap-6">
      <View className="items-center gap-3 pt-2">
        <Skeleton className="h-3.5 w-32" />
        <Skeleton className="h-10 w-48" />
        <Skeleton className="h-5 w-20 rounded-full" />
      </View>
      <ListSkeleton />
    </View>
  );
}
