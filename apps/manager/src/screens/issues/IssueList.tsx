import { useNavigation } from '@react-navigation/native';
import type { IssueStatus } from '@tidystamp/domain';
import { Chip, EmptyState, NoResultsState, ScrollContent, useCurrentTime } from '@tidystamp/ui';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../components/FilterBar';
import { PagedList } from '../../components/PagedList';
import { QueryFallback } from '../../components/QueryFallback';
import { useIssues, useOpenIssueCount } from '../../hooks/resources/useIssues';
import { useSiteLookup } from '../../hooks/resources/useSiteLookup';
import type { IssueLocation } from '../../services/issues';
import { IssueCard } from './IssueCard';

interface IssueListProps {
  location: IssueLocation;
  /** Follows the status chips. */
  siteFilter?: ReactNode;
  /** Present while `siteFilter` narrows the list. */
  onClearFilters?: () => void;
}

export function IssueList({ location, siteFilter, onClearFilters }: IssueListProps): ReactNode {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const lookUpSite = useSiteLookup();
  const now = useCurrentTime();
  const [status, setStatus] = useState<IssueStatus>('open');
  const pagedQuery = useIssues(location, status);
  const { query } = pagedQuery;
  const openCount = useOpenIssueCount(location);

  function renderBody(): ReactNode {
    if (!query.data) return <QueryFallback queries={[query]} />;
    if (query.data.length === 0) {
      return (
        <ScrollContent onRefresh={query.refetch}>
          {onClearFilters ? (
            <NoResultsState onClearFilters={onClearFilters} />
          ) : (
            <EmptyState
              icon={status === 'open' ? MessageSquareWarning : CircleCheck}
              title={t(`issues.emptyTitles.${status}`)}
              message={t(`issues.emptyMessages.${status}`)}
            />
          )}
        </ScrollContent>
      );
    }
    return (
      <PagedList
        // Each filter starts at the top of its own list.
        key={`${status}/${location.siteId}`}
        testID="issue-list"
        data={query.data}
        keyExtractor={(issue) => issue.id}
        renderItem={({ item: issue }) => (
          <IssueCard
            issue={issue}
            {...lookUpSite(issue.siteId)}
            now={now}
            onPress={() => navigation.navigate('IssueDetail', { issueId: issue.id })}
          />
        )}
        pagedQuery={pagedQuery}
      />
    );
  }

  return (
    <>
      <FilterBar>
        <Chip
          label={
            openCount
              ? t('issues.filters.openWithCount', { count: openCount })
              : t('issues.filters.open')
          }
          isSelected={status === 'open'}
          onPress={() => setStatus('open')}
        />
        <Chip
          label={t('issues.filters.resolved')}
          isSelected={status === 'resolved'}
          onPress={() => setStatus('resolved')}
        />
        {siteFilter}
      </FilterBar>
      {renderBody()}
    </>
  );
}
