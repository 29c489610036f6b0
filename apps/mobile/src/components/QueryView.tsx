import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorCode, type ApiErrorCode } from '../services/api-error';
import { ErrorState } from './ErrorState';
import { NeedsConnection } from './NeedsConnection';
import { Skeleton } from './Skeleton';

/** After one of these, the cached copy is of something that the user can no longer see. */
const REVOKING_ERROR_CODES: ApiErrorCode[] = ['notFound', 'forbidden'];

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
  const isRevoked = REVOKING_ERROR_CODES.includes(getErrorCode(query.error));
  if (query.data !== undefined && !isRevoked) return children(query.data);
  if (query.isPaused) return renderFrame(<NeedsConnection />);
  if (query.error) return renderFrame(<ErrorState error={query.error} onRetry={query.refetch} />);
  return renderFrame(skeleton);
}
