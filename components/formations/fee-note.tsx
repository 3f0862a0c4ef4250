import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { listFormationFeesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatLongDate } from '@/lib/dates';

/** Dates the estimates on the screen, or says why there are none. */
export function FeeNote(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(listFormationFeesOptions());
  const [oldestDate] = query.data?.items.map(({ asOf }) => asOf).sort() ?? [];

  if (oldestDate) {
    return (
      <Text variant="caption" color="muted">
        {t('business.fees.note', { date: formatLongDate(oldestDate) })}
      </Text>
    );
  }
  if (query.isFetching) return <Skeleton className="h-4 w-3/5" />;
  return (
    <Notice
      tone="warning"
      body={t('business.fees.unavailable')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
