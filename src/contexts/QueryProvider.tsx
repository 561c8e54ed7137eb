import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { createQueryClient, refetchOnWrites } from '@/lib/query-client';
import { useDataset, useRuntime } from './runtime-context';

export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  const { userDataset } = useRuntime();
  const dataset = useDataset();

  useEffect(() => refetchOnWrites(queryClient, userDataset), [queryClient, userDataset]);
  useEffect(
    () => (dataset.isSample ? refetchOnWrites(queryClient, dataset) : undefined),
    [queryClient, dataset],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
