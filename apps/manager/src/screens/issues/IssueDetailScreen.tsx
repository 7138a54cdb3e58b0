import { getFailureReason } from '@tidystamp/domain';
import { EmptyState, ScrollContent, spacing, TextField } from '@tidystamp/ui';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { SubmitButton } from '../../components/SubmitButton';
import { useIssue } from '../../hooks/resources/useIssues';
import { useOnlineAction } from '../../hooks/useConnection';
import type { StackScreenProps } from '../../navigation/routeParams';
import { IssueSummary } from './IssueSummary';
import { PhotoGrid } from './PhotoGrid';
import { useResolutionForm } from './useResolutionForm';

export function IssueDetailScreen({ route }: StackScreenProps<'IssueDetail'>): ReactNode {
  const { issueId } = route.params;
  const { t } = useTranslation('manager');
  const requireOnline = useOnlineAction();
  const issueQuery = useIssue(issueId);
  const isDenied = getFailureReason(issueQuery.failureReason) === 'role_not_allowed';
  const issue = isDenied ? null : issueQuery.data;
  const isOpen = issue?.status === 'open';
  const { control, submission } = useResolutionForm(issueId, isOpen);

  function renderBody(): ReactNode {
    if (issue === undefined) return <QueryFallback queries={[issueQuery]} count={2} />;
    if (issue === null) {
      return (
        <ScrollContent>
          <EmptyState
            icon={Lock}
            tone="neutral"
            title={t('issues.unavailableTitle')}
            message={t('issues.unavailableMessage')}
          />
        </ScrollContent>
      );
    }
    return (
      <ScrollContent onRefresh={issueQuery.refetch} style={{ gap: spacing.lg }}>
        <IssueSummary issue={issue} />
        {issue.photoKeys.length > 0 && <PhotoGrid issue={issue} />}
        {isOpen && (
          <TextField
            control={control}
            name="resolutionNote"
            label={t('issues.note')}
            placeholder={t('issues.notePlaceholder')}
            multiline
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <ManagerScreen
      title={t('issues.issue')}
      navigationButton="back"
      footer={
        isOpen && (
          <SubmitButton
            label={t('issues.resolve')}
            icon={Check}
            submission={submission}
            {...requireOnline(submission.submitForm)}
          />
        )
      }
    >
      {renderBody()}
    </ManagerScreen>
  );
}
