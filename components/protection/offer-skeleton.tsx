import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/skeleton';

export function OfferSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} accessible className="gap-3">
      <Skeleton className="h-3.5 w-3/5" />
      <Skeleton className="mb-3 h-16 w-4/5" />
      <Skeleton className="h-44 rounded-2xl" />
      <Skeleton className="h-44 rounded-2xl" />
    </View>
  );
}
