import type { ReactElement, ReactNode } from 'react';
import { QueryFallback, StaleNotice, type QueryState } from './query-status';
import { Screen } from './screen';
import { DetailSkeleton } from './skeleton';

interface QueryScreenProps<Data> {
  query: QueryState & { data: Data | undefined };
  header: ReactNode;
  skeleton?: ReactElement;
  footer?(data: Data): ReactNode;
  children(data: Data): ReactNode;
}

/** A screen for one query, with its loading, error and offline states and pull to refresh. */
export function QueryScreen<Data>({
  query,
  header,
  skeleton = <DetailSkeleton />,
  footer,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const { data } = query;
  return (
    <Screen header={header} footer={data !== undefined && footer?.(data)} onRefresh={query.refetch}>
      {data === undefined ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        <>
          <StaleNotice query={query} />
          {children(data)}
        </>
      )}
    </Screen>
  );
}
