import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CardSkeleton } from './CardSkeleton';
import { ErrorState } from './ErrorState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading state, the error state or the data of `query`. */
export function QueryView<Data>({
  query,
  skeleton = <CardSkeleton />,
  children,
}: QueryViewProps<Data>) {
  if (query.isPending) return skeleton;
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return children(query.data);
}
