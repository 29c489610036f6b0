import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { NeedsConnection } from './NeedsConnection';
import { Skeleton } from './Skeleton';

/** What plain and infinite query results have in common. */
export interface QueryState<Data> extends Pick<UseQueryResult, 'error' | 'isPaused'> {
  data: Data | undefined;
  refetch(): unknown;
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Wraps the offline, error and loading states. */
  renderFrame?(state: ReactNode): ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, even when stale; without data, its offline, error or loading state. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  renderFrame = (state) => state,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) return renderFrame(<NeedsConnection />);
  if (query.error) return renderFrame(<ErrorState error={query.error} onRetry={query.refetch} />);
  return renderFrame(skeleton);
}
