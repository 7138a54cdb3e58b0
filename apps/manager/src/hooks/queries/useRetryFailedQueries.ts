import { useQueryClient, type QueryFilters } from '@tanstack/react-query';

const FAILING_QUERIES: QueryFilters = {
  type: 'active',
  predicate: (query) => query.state.fetchFailureCount > 0,
};

export function useRetryFailedQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    // A refetch alone would wait for the pending backoff of a query that has no data.
    await queryClient.cancelQueries(FAILING_QUERIES);
    await queryClient.refetchQueries(FAILING_QUERIES);
  };
}
