import { List, type ListProps } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import type { PagedLiveQuery } from '../hooks/queries/usePagedLiveQuery';
import { useRetryFailedQueries } from '../hooks/queries/useRetryFailedQueries';
import { NextPageFooter } from './NextPageFooter';

interface PagedListProps<Row> extends ListProps<Row> {
  pagedQuery: PagedLiveQuery<unknown>;
}

/** A list that refreshes `pagedQuery` on a pull, and loads its next page at the end. */
export function PagedList<Row>({ pagedQuery, ...listProps }: PagedListProps<Row>): ReactNode {
  const { query, hasNextPage, loadNextPage } = pagedQuery;
  const retryFailedQueries = useRetryFailedQueries();
  return (
    <List
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      ListFooterComponent={
        hasNextPage ? (
          <NextPageFooter hasFailed={query.failureReason !== null} onRetry={retryFailedQueries} />
        ) : null
      }
      {...listProps}
    />
  );
}
