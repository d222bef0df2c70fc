import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isAccessError } from '../../api/ApiError';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';
import { SkeletonGroup, SkeletonRows } from './Skeleton';

/** What the state components read from the result of `useQuery` or `useInfiniteQuery`. */
export interface QueryState<Data> extends Pick<
  UseQueryResult,
  'error' | 'isError' | 'isEnabled' | 'dataUpdatedAt'
> {
  data: Data | undefined;
  refetch: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
}

/** Cached data stays usable after a failed refetch, unless the user has lost access to it. */
export function hasUsableData<Data>(
  query: QueryState<Data>,
): query is QueryState<Data> & { data: Data } {
  return query.data !== undefined && !isAccessError(query.error);
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  /** `SkeletonCard` and `SkeletonRows` in the content's shape. */
  skeleton?: ReactNode;
}

/** The error or loading state of a query without usable data. */
export function QueryFallback({ query, skeleton = <SkeletonRows /> }: QueryFallbackProps) {
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

interface QueryBoundaryProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  /** Pass `false` when the screen already shows an offline banner. */
  banner?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query as a skeleton, an error, or its content under the offline banner. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  banner = true,
  children,
}: QueryBoundaryProps<Data>) {
  useRefetchOnFocus(query);
  if (!hasUsableData(query)) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      {banner && <OfflineBanner query={query} />}
      {children(query.data)}
    </>
  );
}
