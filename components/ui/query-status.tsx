import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/lib/api/errors';
import { formatUpdateTime } from '@/lib/dates';
import { useIsOffline } from '@/lib/stores/connection';
import { EmptyState } from './empty-state';
import { Notice } from './notice';

export type QueryState = Pick<
  UseQueryResult<unknown, unknown>,
  'error' | 'isFetching' | 'dataUpdatedAt'
> & {
  refetch(): Promise<unknown>;
};

/** Shown in place of content that is not cached: the offline state, the error, or the skeleton. */
export function QueryFallback({
  query,
  skeleton,
}: {
  query: QueryState;
  skeleton: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  if (useIsOffline()) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title={t('common.offline.title')}
        body={t('common.offline.noCache')}
      />
    );
  }
  if (!query.error || query.isFetching) return skeleton;
  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={t('common.errors.title')}
      body={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

/** Shown above cached content that could not be refreshed, with its last-updated time. */
export function StaleNotice({ query }: { query: QueryState }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline && (!query.error || query.isFetching)) return null;

  const body = t('common.offline.lastUpdated', {
    time: formatUpdateTime(query.dataUpdatedAt || new Date().getTime()),
  });
  if (isOffline)
    return <Notice tone="warning" icon="cloud-off" title={t('common.offline.title')} body={body} />;
  return (
    <Notice
      tone="warning"
      title={t('common.errors.refreshTitle')}
      body={body}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
