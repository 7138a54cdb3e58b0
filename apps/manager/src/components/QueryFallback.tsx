import type { UseQueryResult } from '@tanstack/react-query';
import {
  EmptyState,
  ErrorState,
  ScrollContent,
  Skeleton,
  useFailureMessage,
  type SkeletonProps,
} from '@tidystamp/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetryFailedQueries } from '../hooks/queries/useRetryFailedQueries';
import { useIsOffline } from '../hooks/useConnection';

interface QueryFallbackProps extends SkeletonProps {
  queries: Pick<UseQueryResult, 'failureReason'>[];
}

/** What a section shows until its queries have data: offline, an error, or a skeleton. */
export function InlineQueryFallback({ queries, ...skeletonProps }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation('manager');
  const getFailureMessage = useFailureMessage();
  const isOffline = useIsOffline();
  const retryFailedQueries = useRetryFailedQueries();
  const failure = queries.find((query) => query.failureReason)?.failureReason;

  if (isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="due"
        title={t('shell.notCachedTitle')}
        message={t('shell.notCachedMessage')}
      />
    );
  }
  if (failure)
    return <ErrorState message={getFailureMessage(failure)} onRetry={retryFailedQueries} />;
  return <Skeleton {...skeletonProps} />;
}

/** The same, as the whole body of a screen. */
export function QueryFallback(props: QueryFallbackProps): ReactNode {
  return (
    <ScrollContent>
      <InlineQueryFallback {...props} />
    </ScrollContent>
  );
}
