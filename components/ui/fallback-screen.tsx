import type { ReactElement, ReactNode } from 'react';
import { QueryFallback, type QueryState } from './query-status';
import { Screen } from './screen';
import { DetailSkeleton } from './skeleton';

interface FallbackScreenProps {
  header: ReactNode;
  query: QueryState;
  skeleton?: ReactElement;
}

/** The loading, error or offline state of a screen that needs its record before it can render. */
export function FallbackScreen({
  header,
  query,
  skeleton = <DetailSkeleton />,
}: FallbackScreenProps): ReactElement {
  return (
    <Screen header={header}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
